import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { addDays } from '@rotalight/core/time/dates';
import { aSite } from '@rotalight/dev/testing/builders';
import {
  anApprovedDay,
  anInvoice,
  anInvoicingAgency,
  aSubcontractor,
  issueInvoice,
} from '@rotalight/dev/testing/pay';
import { pagesOfPdf } from '@rotalight/dev/testing/pdfText';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function pagesOf({ worker, invoice }) {
  return pagesOfPdf(
    (await worker.get(`/files/${invoice.documentFileId}`)).body,
  );
}

function assertShows(page, lines) {
  assert.deepEqual(
    lines.filter(line => !page.includes(line)),
    [],
  );
}

test('an invoice names both parties, with their addresses', async () => {
  const [page] = await pagesOf(await anInvoice(server));
  assertShows(page, ['Ana Silva', '4 Elm Road', 'Leeds', 'LS1 1AA']);
  assertShows(page, ['Harbour Staffing', '20 Dock Street', 'London']);
});

test('an invoice says that it is self-billed, with its number and date', async () => {
  const [page] = await pagesOf(await anInvoice(server));
  assertShows(page, ['Self-billing invoice', 'INV-00001', '1 March 2027']);
});

test('a line gives its shift’s times, hours, rate and amount', async () => {
  const [page] = await pagesOf(await anInvoice(server));
  assertShows(page, [
    '22 Feb 2027',
    '09:00–17:00',
    '7:30',
    '£18.00',
    '£135.00',
  ]);
});

test('a VAT invoice shows the VAT number, the rate and the total', async () => {
  const [page] = await pagesOf(
    await anInvoice(server, { vatNumber: 'GB123456789' }),
  );
  assertShows(page, ['VAT number GB123456789', 'VAT 20%', '£27.00', '£162.00']);
});

for (const [letters, firstName, lastName] of [
  ['Polish', 'Łukasz', 'Żółkiewski'],
  ['Greek', 'Γιώργος', 'Παπαδόπουλος'],
  ['Cyrillic', 'Євгенія', 'Щербакова'],
]) {
  test(`a name with ${letters} letters is legible`, async () => {
    const [page] = await pagesOf(
      await anInvoice(server, { firstName, lastName }),
    );
    assertShows(page, [`${firstName} ${lastName}`]);
  });
}

describe('an invoice of sixty shifts', () => {
  let pages;

  before(async () => {
    const agency = await anInvoicingAgency(server);
    const worker = await aSubcontractor(agency);
    const { id: siteId } = await aSite(agency);
    const period = { from: '2026-12-01', to: '2027-02-28' };
    for (let day = 0; day < 60; day++) {
      await anApprovedDay(agency, worker, addDays(period.from, day), {
        siteId,
      });
    }
    const { body: invoice } = await issueInvoice(agency, worker, period);
    pages = await pagesOf({ worker, invoice });
  });

  test('has every line', () => {
    const times = pages.flat().filter(line => line === '09:00–17:00');
    assert.equal(times.length, 60);
  });

  test('has its headings and a page number on each page', () => {
    assert.ok(pages.length > 1);
    pages.forEach((page, index) =>
      assertShows(page, [
        'Amount',
        `INV-00001 · ${index + 1} / ${pages.length}`,
      ]),
    );
  });

  test('ends with its total under a line', () => {
    assertShows(pages.at(-1), ['£135.00', 'Total', '£8,100.00']);
  });
});
