import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blockTermsSchema } from './schemas';

function problemWith(terms) {
  const { error } = blockTermsSchema.safeParse({
    kind: 'unavailable',
    fromDate: '2027-03-01',
    toDate: '2027-03-01',
    timeZone: 'Europe/London',
    ...terms,
  });
  const issue = error?.issues[0];
  return issue ? `${issue.path.join()}: ${issue.message}` : 'none';
}

for (const [rrule, named] of Object.entries({
  'FREQ=SECONDLY': 'FREQ takes DAILY, WEEKLY or MONTHLY',
  'FREQ=YEARLY': 'FREQ takes',
  'INTERVAL=2': 'needs FREQ',
  'FREQ=DAILY;FREQ=WEEKLY': 'FREQ once',
  'FREQ=DAILY;INTERVAL=0': 'INTERVAL takes 1 to 52',
  'FREQ=DAILY;COUNT=999999999': 'COUNT takes 1 to 400',
  'FREQ=DAILY;UNTIL=20270230': 'UNTIL takes',
  'FREQ=DAILY;COUNT=2;UNTIL=20270401': 'COUNT or UNTIL',
  'FREQ=DAILY;UNTIL=20270228': 'repeatEndsBefore',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30': 'BYMONTH',
  'FREQ=DAILY;INTERVAL=7;BYDAY=TU': 'BYDAY needs FREQ=WEEKLY',
  'FREQ=WEEKLY;BYDAY=9MO': 'BYDAY takes',
  'every Monday': 'reads like FREQ=WEEKLY',
})) {
  test(`the rule ${rrule} is refused by name`, () => {
    assert.match(problemWith({ rrule }), new RegExp(`^rrule: .*${named}`));
  });
}

test('a rule may have the RRULE: prefix, in any case', () => {
  assert.equal(problemWith({ rrule: 'rrule:freq=weekly' }), 'none');
});

test('any mix of rule parts is accepted or refused, and never throws', () => {
  const part = fc.tuple(
    fc.constantFrom('INTERVAL', 'COUNT', 'UNTIL', 'BYDAY', 'WKST', 'BYSETPOS'),
    fc.constantFrom(
      '',
      '0',
      '-1',
      '52',
      '400',
      'SU',
      'TU,TU',
      '21991231T235959Z',
    ),
  );
  const rule = fc
    .tuple(
      fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY'),
      fc.array(part, { maxLength: 3 }),
    )
    .map(([freq, parts]) =>
      [['FREQ', freq], ...parts].map(each => each.join('=')).join(';'),
    );
  fc.assert(
    fc.property(rule, rrule =>
      assert.match(problemWith({ rrule }), /^(none|rrule)/),
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('dates may be as long as the repeat’s period', () => {
  assert.equal(
    problemWith({ toDate: '2027-03-07', rrule: 'FREQ=WEEKLY' }),
    'none',
  );
});

for (const [rrule, toDate] of Object.entries({
  'FREQ=DAILY': '2027-03-02',
  'FREQ=WEEKLY': '2027-03-08',
  'FREQ=WEEKLY;BYDAY=MO,SU': '2027-03-02',
  'FREQ=MONTHLY': '2027-03-29',
})) {
  test(`dates longer than the period of ${rrule} are refused`, () => {
    assert.equal(
      problemWith({ toDate, rrule }),
      'toDate: invalid.longerThanRepeat',
    );
  });
}

test('dates that end before they start are refused', () => {
  assert.equal(
    problemWith({ toDate: '2027-02-28' }),
    'toDate: invalid.endsBefore',
  );
});

test('dates that cover over 400 days are refused', () => {
  assert.equal(
    problemWith({ toDate: '2028-04-04' }),
    'toDate: invalid.longRange',
  );
});

test('a window needs both of its times', () => {
  assert.equal(problemWith({ startTime: '09:00' }), 'endTime: invalid.time');
});

test('a window can’t end as it starts', () => {
  assert.equal(
    problemWith({ startTime: '09:00', endTime: '09:00' }),
    'endTime: invalid.sameTimes',
  );
});
