import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defaultLabels } from './defaults';
import { labelProblem, resolveLabels } from './resolve';

test('renaming a thing renames it inside other labels', () => {
  const labels = resolveLabels({ schedule: 'Rota' });
  assert.equal(labels['shift.accepted'], 'Added to your rota');
});

test('an abbreviation keeps its capitals inside a sentence', () => {
  const labels = resolveLabels({ shifts: 'NHS Duties' });
  assert.equal(labels.findShifts, 'Find NHS duties');
});

test('renaming the plural alone renames the singular too', () => {
  assert.equal(resolveLabels({ timesheets: 'Hours' }).timesheet, 'Hours');
});

test('a singular and a plural can each have their own name', () => {
  const labels = resolveLabels({ shift: 'Duty', shifts: 'Duties' });
  assert.deepEqual([labels.shift, labels.shifts], ['Duty', 'Duties']);
});

test('a blank label falls back to the default', () => {
  assert.equal(resolveLabels({ schedule: '  ' }).schedule, 'Schedule');
});

test('every default label names only things that exist', () => {
  const unfilled = Object.values(resolveLabels({})).filter(label =>
    /(?<!\{)\{\w+\}/.test(label),
  );
  assert.deepEqual(unfilled, []);
});

test('no default label spells out a thing that can be renamed', () => {
  const spelledOut =
    /(?<![{\w])(shift|timesheet|expense|checkpoint|payslip|invoice|welfare check|agency)s?(?![\w}])/i;
  const keys = Object.keys(defaultLabels).filter(
    key => key.includes('.') && spelledOut.test(defaultLabels[key]),
  );
  assert.deepEqual(keys, []);
});

test('a label may use its own values and the names of things', () => {
  assert.equal(labelProblem('shift.about', '{Pay}: {{amount}}'), null);
});

test('a value that the app does not fill in is refused', () => {
  assert.match(labelProblem('shift.about', '{{sum}}'), /\{\{sum\}\}/);
});

test('an unclosed placeholder is refused', () => {
  assert.match(labelProblem('shift.about', '{{amount'), /not written right/);
});
