const NO_RECORD = '00000000-0000-4000-8000-000000000000';

const wrongTypes = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  ['a', 'b'],
  [null],
  {},
  { length: 1 },
];

const texts = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%',
  '\\',
  '"',
  "'; --",
  '{x}',
  'a\r\nBcc: b',
  '\u202e😀',
  '__proto__',
  'constructor',
  '字'.repeat(200),
  'a'.repeat(9000),
  'a'.repeat(10_001),
];

const numbers = [
  0,
  -1,
  0.5,
  5e-324,
  40_000,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];

const dates = [
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '2027-02-30',
  '2027-03-28',
];

const badInstants = [
  ...dates.map(date => `${date}T01:30:00Z`),
  '2027-03-01T08:45:00+23:59',
  '2027-03-01T08:45:00-15:59',
  '2027-03-01T23:59:60Z',
  '2027-03-01T08:45Z',
  `2027-03-01T08:45:00.${'9'.repeat(200)}Z`,
];

const repeatRules = [
  'FREQ=SECONDLY',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;COUNT=999999999',
  'FREQ=DAILY;UNTIL=21991231',
  'FREQ=DAILY;UNTIL=19000101',
  'FREQ=WEEKLY;BYDAY=',
  'FREQ=WEEKLY;BYDAY=SU;UNTIL=20270302',
  'FREQ=MONTHLY;INTERVAL=52;COUNT=400',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
];

/** By the look of the good value: ones that look like it, to get past its schema. */
const nearMisses: [RegExp, unknown[]][] = [
  [
    /^[\da-f-]{36}$/,
    [NO_RECORD, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', `${NO_RECORD}\0`],
  ],
  [/^\d{4}-\d\d-\d\dT/, badInstants],
  [/^\d{4}-\d\d-\d\d$/, dates],
  [/^\d\d:\d\d$/, ['00:00', '09:00', '17:00', '24:00', '09:60']],
  [
    /^[\d.]+$/,
    [...numbers.map(String), '0.0001', '999999999', '999999999.99', 'NaN'],
  ],
  [/^FREQ=/, repeatRules],
  [
    /^Europe\//,
    [
      '+01:00',
      'utc',
      'BST',
      'IST',
      'europe/london',
      'Etc/GMT+12',
      'US/Pacific-New',
      'Mars/Base',
    ],
  ],
];

/** Lists of values to try in a good one's place. */
export function badValuesFor(good: unknown): unknown[][] {
  if (typeof good === 'number') return [wrongTypes, numbers];
  if (Array.isArray(good)) {
    return [wrongTypes, [[good, good].flat(), Array(1000).fill(good[0])]];
  }
  if (good === undefined) return [wrongTypes, texts, numbers, dates];
  if (typeof good !== 'string') return [wrongTypes];
  const similar = nearMisses.find(([look]) => look.test(good))?.[1];
  return [wrongTypes, similar ?? [...texts, good.slice(0, -4), good.slice(4)]];
}

const keyParts = [
  '',
  'a\0b',
  '-1',
  '1e999',
  'NaN',
  '9'.repeat(18),
  '9'.repeat(30),
  ...dates,
  ...badInstants,
];

/** Well-formed, in the shapes that the lists' sort keys have. */
export const badCursors = [
  keyParts.map(part => [part]),
  keyParts.map(part => [part, NO_RECORD]),
  keyParts.map(part => [part, part, NO_RECORD]),
].map(keys =>
  keys.map(key =>
    key.map(part => Buffer.from(part).toString('base64url')).join('.'),
  ),
);

function headers(name: string, values: string[]) {
  return values.map(value => ({ [name]: value }));
}

export const badHeaders = [
  headers('X-Device-Time', ['soon', ...badInstants]),
  [
    ...headers('Authorization', [
      'Bearer',
      'Bearer a.b.c',
      'Bearer e30.e30.',
      'Basic YTpi',
    ]),
    ...headers('Content-Type', [
      'text/plain',
      'text/csv',
      'application/json; charset=none',
      'multipart/form-data',
      ';',
    ]),
    ...headers('Content-Encoding', ['gzip', 'br', 'none']),
    { Range: 'bytes=999999-' },
    { 'If-Match': '"none"' },
  ],
];
