import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, anEmail } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

test('a mail that fails is sent when the mail server is back', async () => {
  const { coordinator } = await anAgency(server);
  const email = anEmail();
  await server.setMailDown(true);
  await coordinator.post('/admin/staff', {
    email,
    firstName: 'Ana',
    lastName: 'Silva',
    employmentType: 'employee',
  });
  await eventually(async () => assert.notDeepEqual(await server.errors(), []));

  await server.setMailDown(false);

  await eventually(async () =>
    assert.equal((await server.mailsTo(email)).length, 1),
  );
});
