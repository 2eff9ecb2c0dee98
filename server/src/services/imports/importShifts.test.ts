import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importTemplates } from '@rotalight/core/imports/schemas';
import { anAgency, aSite, aWorker } from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const HEADER = 'site,role,date,start,end,rate';
const ROW = 'Harbour House,Porter,2027-04-03,09:00,17:00,12.50';
const stored = {
  start_at: '2027-04-03T08:00:00.000Z',
  end_at: '2027-04-03T16:00:00.000Z',
  pay_rate: '12.50',
};

async function importCsv(csv, givenAgency?) {
  const agency = givenAgency ?? (await anAgency(server));
  await aSite(agency);
  const { body } = await agency.coordinator.post('/admin/imports/shifts', csv, {
    'Content-Type': 'text/csv',
  });
  const shifts = await server.query(
    'select start_at, end_at, pay_rate from shifts where agency_id = $1',
    [agency.id],
  );
  return { body, shifts };
}

const sameAsClean = {
  'nothing unusual': `${HEADER}\n${ROW}`,
  'a spreadsheet’s mark, semicolons, comma and date':
    '\ufeffsite;role;date;start;end;rate\r\nHarbour House;Porter;03/04/2027;09:00;17:00;12,50\r\n',
  tabs: `${HEADER}\n${ROW}`.replaceAll(',', '\t'),
  'a title and empty rows': `Rota for April, week 1\n\n${HEADER}\n,,,,,\n${ROW}\n\n`,
  'headers in another case and order':
    'RATE, Start time,End,Date,Role,Site\n12.5,09:00,17:00,2027-04-03,Porter,harbour house',
  'values as they are typed': `${HEADER}\nHarbour House,Porter,Sat 3 Apr 27,9am,5:00 PM,£12.50`,
};
for (const [form, csv] of Object.entries(sameAsClean)) {
  test(`a file with ${form} gives 3 April at 12.50, in the site’s time`, async () => {
    assert.deepEqual(await importCsv(csv), {
      body: { created: 1 },
      shifts: [stored],
    });
  });
}

const refusedWith = {
  'no column for: rate':
    'site,role,date,start,end\nHarbour House,Porter,2027-04-03,09:00,17:00',
  'more than the header has': `${HEADER}\n${ROW.replace('12.50', '12,50')}`,
  'an amount in GBP, like 1250.00': `${HEADER}\n${ROW.replace('12.50', '"1,250"')}`,
  'never closed': `${HEADER}\n${ROW}\n"${ROW}`,
  'CSV UTF-8': Buffer.from(`${HEADER}\nCafé,Porter`, 'latin1'),
  '20,000 rows': HEADER + `\n${ROW}`.repeat(20_001),
};
for (const [cause, csv] of Object.entries(refusedWith)) {
  test(`a bad file’s refusal names its cause: ${cause}`, async () => {
    assert.match((await importCsv(csv)).body.message, new RegExp(cause));
  });
}

test('an earlier end is on the next day', async () => {
  const { shifts } = await importCsv(
    `${HEADER}\n${ROW.replace('17:00', '06:00')}`,
  );
  assert.equal(shifts[0].end_at, '2027-04-04T05:00:00.000Z');
});

test('each bad row and column is named', async () => {
  const { body } = await importCsv(
    [
      HEADER,
      ROW.replace('09:00', 'noonish'),
      '',
      ROW.replace('Harbour', 'Arbour'),
    ].join('\n'),
  );
  assert.deepEqual(Object.keys(body.fields), ['Row 2, start', 'Row 4, site']);
});

test('one bad row stops the good ones', async () => {
  const { shifts } = await importCsv(
    [HEADER, ROW, ROW.replace('04-03', '02-30')].join('\n'),
  );
  assert.deepEqual(shifts, []);
});

test('a row that overlaps its worker’s other shift is named', async () => {
  const agency = await anAgency(server);
  const { email } = await aWorker(agency);
  const { body } = await importCsv(
    `${HEADER},worker\n${ROW},${email}\n${ROW},${email}`,
    agency,
  );
  assert.deepEqual(Object.keys(body.fields), ['Row 3, start']);
});

test('the template imports as it is', async () => {
  assert.deepEqual((await importCsv(importTemplates.shifts)).body, {
    created: 1,
  });
});

test('a row whose end is its start is refused', async () => {
  const { body } = await importCsv(
    `${HEADER}\n${ROW.replace('17:00', '09:00')}`,
  );
  assert.deepEqual(Object.keys(body.fields), ['Row 2, end']);
});

test('a row can name its worker by id', async () => {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  await importCsv(`${HEADER},assigneeId\n${ROW},${worker.id}`, agency);
  assert.equal((await worker.get('/shifts?scope=mine')).body.items.length, 1);
});

test('a row with the id of another agency’s worker is named', async () => {
  const { id } = await aWorker(await anAgency(server));
  const { body } = await importCsv(`${HEADER},assigneeId\n${ROW},${id}`);
  assert.deepEqual(Object.keys(body.fields), ['Row 2, assigneeId']);
});

async function importAt(typedName, ...siteNames) {
  const agency = await anAgency(server);
  for (const name of siteNames) await aSite(agency, { name });
  const row = ROW.replace('Harbour House', typedName);
  return (await importCsv(`${HEADER}\n${row}`, agency)).body;
}

const waysToTypeAName = {
  'a straight apostrophe': "Zoë's Café",
  'accented capitals': 'ZOË’S CAFÉ',
  'two spaces': 'Zoë’s  Café',
  'a no-break space': 'Zoë’s\u00a0Café',
  'accents apart from their letters': 'Zoë’s Café'.normalize('NFD'),
};
for (const [way, typedName] of Object.entries(waysToTypeAName)) {
  test(`a site’s name is found with ${way}`, async () => {
    assert.deepEqual(await importAt(typedName, 'Zoë’s Café'), { created: 1 });
  });
}

test('a site that was saved with its accents apart is found', async () => {
  const body = await importAt('Café', 'Café'.normalize('NFD'));
  assert.deepEqual(body, { created: 1 });
});

test('a renamed site is found by its new name', async () => {
  const agency = await anAgency(server);
  const site = await aSite(agency, { name: 'Depot' });
  await agency.coordinator.put(`/admin/sites/${site.id}`, {
    ...site,
    name: 'Yard',
  });
  const row = ROW.replace('Harbour House', 'Yard');
  const { body } = await importCsv(`${HEADER}\n${row}`, agency);
  assert.deepEqual(body, { created: 1 });
});

test('a name that two sites share is refused', async () => {
  const { fields } = await importAt('Depot', 'Depot', 'DEPOT');
  assert.match(fields['Row 2, site'], /Two sites are called/);
});
