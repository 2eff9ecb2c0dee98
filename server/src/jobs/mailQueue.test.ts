import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anAgency, anEmail } from '@rotalight/dev/testing/builders';
import { eventually } from '@rotalight/dev/testing/eventually';
import { aWatchedShift } from '@rotalight/dev/testing/safety';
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

test('a call for help is mailed ahead of waiting invitations', async () => {
  const { coordinator, askForHelp } = await aWatchedShift(server);
  const emails = Array.from({ length: 3000 }, anEmail);
  const rows = emails.map(email => `${email},Ana,Silva,employee`);
  const csv = ['email,first name,last name,type', ...rows].join('\n');
  await coordinator.post('/admin/imports/staff', csv, {
    'Content-Type': 'text/csv',
  });

  await askForHelp();
  await eventually(async () => {
    const mails = await server.mailsTo(coordinator.email);
    assert.match(mails.at(-1).subject, /needs help/);
  });

  const waiting = await server.query(
    `select from pgboss.job where state = 'created'`,
  );
  assert.notEqual(waiting.length, 0);
});
