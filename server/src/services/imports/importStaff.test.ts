import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importTemplates } from '@rotalight/core/imports/schemas';
import { anAgency } from '@rotalight/dev/testing/builders';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();
const HEADER = 'Surname;Forename;E-mail;Type;Mobile';
const ROW = 'Wójcik;Łukasz;Lukasz@Example.com;Self-employed;07700 900123';

async function importCsv(csv) {
  const { coordinator } = await anAgency(server);
  const { body } = await coordinator.post('/admin/imports/staff', csv, {
    'Content-Type': 'text/csv',
  });
  return { body, staff: (await coordinator.get('/admin/staff')).body.items };
}

test('a list as an agency keeps it invites its people', async () => {
  const {
    staff: [{ firstName, email, employmentType, phone }],
  } = await importCsv(`${HEADER}\n${ROW}`);
  assert.deepEqual(
    [firstName, email, employmentType, phone],
    ['Łukasz', 'lukasz@example.com', 'subcontractor', '07700 900123'],
  );
});

test('an address that is listed twice names both rows', async () => {
  const { body } = await importCsv(`${HEADER}\n${ROW}\n${ROW}`);
  assert.deepEqual(body.fields, {
    'Row 3, E-mail': 'Row 2 has this address too.',
  });
});

test('the template imports as it is', async () => {
  assert.deepEqual((await importCsv(importTemplates.staff)).body, {
    created: 1,
  });
});
