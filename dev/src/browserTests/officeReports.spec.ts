import { expect } from '@playwright/test';
import { aReport, aReportForm } from '../testing/reports';
import { fillIn, press, submitDialog } from './gestures';
import { test } from './officeTest';

test('a form built in the office is offered to workers', async ({
  page,
  worker,
  openOffice,
}) => {
  await openOffice('reports');
  await press(page, 'New form');
  await fillIn(page, { Wording: 'Notes' });
  await press(page, 'Add a question');

  const added = page.getByRole('group', { name: 'Question 2' });
  await fillIn(added, { Wording: 'Area' });
  await added.getByLabel('Answer').selectOption('One choice');
  await added.getByLabel('Options').pressSequentially('Yard\nRoof\n');
  await added.getByLabel('Required').check();
  await press(added, 'Move question 2 up');
  await submitDialog(page, { Title: 'Patrol' }, 'Save form');

  const { items } = (await worker.get('/report-forms')).body;
  expect(items.find(form => form.title === 'Patrol').fields).toMatchObject([
    { label: 'Area', options: ['Yard', 'Roof'], required: true },
    { label: 'Notes', type: 'shortText', required: false },
  ]);
});

test('a report is read with its questions', async ({
  page,
  agency,
  worker,
  openOffice,
}) => {
  await aReport(worker, await aReportForm(agency));
  await openOffice('reports');
  await press(page, /^Read Incident/);
  await expect(page.getByRole('dialog')).toContainText(
    /What happened\?\s*The side gate was left open/,
  );
});
