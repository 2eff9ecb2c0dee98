import { pdfOfSize } from '@rotalight/dev/testing/files';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import {
  addPayRun,
  anEmployee,
  anInvoice,
  aPayslip,
  aPayslipRow,
} from '@rotalight/dev/testing/pay';
import { pagesOfPdf } from '@rotalight/dev/testing/pdfText';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

async function open(entry, worker) {
  const phone = await aPhoneOf(server, worker);
  await openFromMenu(entry);
  return phone;
}

test('acceptance 10: Print hands the invoice’s PDF to the print sheet', async () => {
  const { worker } = await anInvoice(server);
  const phone = await open('Invoices', worker);

  await tap('Print');

  await waitFor(() => expect(phone.printedFiles).toHaveLength(1));
  expect(pagesOfPdf(phone.printedFiles[0].bytes)[0]).toContain('INV-00001');
});

test('an invoice is shared under its number', async () => {
  const { worker } = await anInvoice(server);
  const phone = await open('Invoices', worker);
  await tap('Share');
  await waitFor(() =>
    expect(phone.sharedFiles).toMatchObject([
      { fileName: 'Invoice INV-00001.pdf' },
    ]),
  );
});

test('with no signal, Print says that it needs a connection', async () => {
  const { worker } = await anInvoice(server);
  const phone = await open('Invoices', worker);
  await screen.findByText('£135.00');
  phone.setOnline(false);
  await tap('Print');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('the latest period shows its net, gross and deductions', async () => {
  const { worker } = await aPayslip(server);
  await open('Pay', worker);
  for (const amount of ['£412.36', '£478.50', '£66.14']) {
    expect(await screen.findByText(amount)).toBeOnTheScreen();
  }
});

test('an earlier period opens its own payslip', async () => {
  const { agency, worker } = await aPayslip(server);
  const earlier = { periodStart: '2027-02-15', periodEnd: '2027-02-21' };
  await addPayRun(agency, [aPayslipRow(worker, earlier)], pdfOfSize(64));
  const phone = await open('Pay', worker);

  await tap(/15 Feb – 21 Feb/);

  await waitFor(() => expect(phone.viewedFiles[0]?.bytes).toHaveLength(64));
});

test('a period from another year comes under that year', async () => {
  const { agency, worker } = await aPayslip(server);
  const earlier = { periodStart: '2026-12-21', periodEnd: '2026-12-27' };
  await addPayRun(agency, [aPayslipRow(worker, earlier)]);
  await open('Pay', worker);
  expect(
    await screen.findByRole('heading', { name: '2026' }),
  ).toBeOnTheScreen();
});

test('pay reads offline although its screen was never opened', async () => {
  const { worker } = await aPayslip(server);
  const phone = await aPhoneOf(server, worker);
  await waitFor(async () =>
    expect(
      JSON.stringify(await phone.device.storage.getUnder('cache/')),
    ).toContain('412.36'),
  );
  phone.setOnline(false);
  phone.restart();

  await openFromMenu('Pay');

  expect(await screen.findByText('£412.36')).toBeOnTheScreen();
});

test('an employee turned subcontractor finds their payslips under Invoices', async () => {
  const { agency, worker } = await aPayslip(server);
  const phone = await aPhoneOf(server, worker);
  await agency.coordinator.patch(`/admin/staff/${worker.id}`, {
    employmentType: 'subcontractor',
  });
  phone.restart();

  await openFromMenu('Invoices');

  expect(await screen.findByText('£412.36')).toBeOnTheScreen();
});

test('with no payslips, the screen says so', async () => {
  const { worker } = await anEmployee(server);
  await open('Pay', worker);
  expect(await screen.findByText('No payslips yet')).toBeOnTheScreen();
});
