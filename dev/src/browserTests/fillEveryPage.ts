import { sampleFiles } from '../standIns/sampleFiles';
import {
  aCheckIn,
  aShift,
  aSite,
  places,
  type TestAgency,
} from '../testing/builders';
import { aMessage, latestConversationOf } from '../testing/chat';
import { recordFrom, type Client } from '../testing/client';
import { anExpense } from '../testing/expenses';
import { aFile } from '../testing/files';
import {
  addPayRun,
  anApprovedDay,
  anApprovedExpense,
  aPayslipRow,
  aSubcontractor,
  exportForPayroll,
} from '../testing/pay';
import { aBankChange, aDocument, anItem } from '../testing/profile';
import { aReport, aReportForm } from '../testing/reports';
import { signFor, workingDay } from '../testing/timesheets';

async function addShifts(agency: TestAgency, worker: Client) {
  const open = { siteId: (await aSite(agency)).id, needsApproval: true };
  const held = { ...open, assigneeId: worker.id };
  await aShift(agency, open);

  const worked = await aShift(agency, { ...held, ...workingDay('2027-02-26') });
  await signFor(worker, worked);

  const running = await aShift(agency, { ...held, loneWorker: true });
  await recordFrom(
    worker.post(
      '/attendance',
      aCheckIn(running, { ...places.farAway, outsideReason: 'At the gate' }),
    ),
  );

  const wanted = await aShift(agency, { ...open, ...workingDay('2027-03-02') });
  await recordFrom(worker.post(`/shifts/${wanted.id}/accept`));

  const unwanted = await aShift(agency, {
    ...held,
    ...workingDay('2027-03-03'),
  });
  await recordFrom(
    worker.post(`/shifts/${unwanted.id}/release`, { reason: 'I am ill.' }),
  );
}

async function addPay(agency: TestAgency, worker: Client) {
  await anApprovedExpense(agency, worker);
  await recordFrom(exportForPayroll(agency, 'expenses'));
  await recordFrom(addPayRun(agency, [aPayslipRow(worker)]));
  await anApprovedDay(agency, await aSubcontractor(agency));
}

/** Gives each of the office's pages something to show. */
export async function fillEveryPage(agency: TestAgency, worker: Client) {
  await addShifts(agency, worker);
  await addPay(agency, worker);

  const photo = await aFile(worker, sampleFiles.jpeg().bytes);
  await anExpense(worker, { receiptFileId: photo.id });
  await aDocument(worker);
  await aBankChange(worker);
  await anItem(worker, { validTo: '2027-03-10' });
  await aReport(worker, await aReportForm(agency));
  await aMessage(worker, (await latestConversationOf(worker)).id, 'Hello');
  await recordFrom(
    agency.coordinator.post('/admin/news', {
      title: 'Jackets',
      body: 'Collect yours.',
    }),
  );
}
