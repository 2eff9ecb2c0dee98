import { z } from 'zod';
import type { LabelKey } from '../labels/defaults';
import { isTimeZone } from '../time/zone';
import { limits } from './limits';

/** Words a field's problem as a label, for both the forms and the server. */
export function says(label: LabelKey) {
  return { error: label };
}

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that may be empty. */
export const freeText = z
  .string(says('invalid.required'))
  .trim()
  .max(limits.textCharacters, says('invalid.textTooLong'))
  .refine(value => !UNSTORABLE.test(value), says('invalid.character'));

export const text = freeText.min(1, says('invalid.required'));

/** A name or a title. */
export const shortText = text.max(
  limits.nameCharacters,
  says('invalid.nameTooLong'),
);

export const id = z.guid().toLowerCase();

export const email = z
  .string(says('invalid.email'))
  .trim()
  .toLowerCase()
  .max(254, says('invalid.email'))
  .pipe(z.email(says('invalid.email')));

export const phone = z
  .string(says('invalid.phone'))
  .trim()
  .regex(/^\+?[\d\s().-]{2,24}\d$/, says('invalid.phone'));

function isBelievableYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

export const date = z.iso
  .date(says('invalid.date'))
  .refine(isBelievableYear, says('invalid.year'));

export const timeOfDay = z.iso.time({ precision: -1, ...says('invalid.time') });

export const instant = z.iso
  .datetime({ offset: true })
  // PostgreSQL takes neither endless decimals nor a larger offset.
  .refine(value => !/\.\d{10}/.test(value), 'Use nine decimals at most.')
  .refine(
    value => !/[+-](1[6-9]|2\d):\d\d$/.test(value),
    'Use an offset under 16 hours.',
  )
  .refine(isBelievableYear, says('invalid.year'));

export const timeZone = z
  .string(says('invalid.timeZone'))
  .refine(isTimeZone, says('invalid.timeZone'));

export const currency = z
  .string(says('invalid.currency'))
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, says('invalid.currency'));

/** A decimal string, typed with a point or a comma. */
export const decimal = z
  .string(says('invalid.number'))
  .trim()
  .overwrite(value => value.replace(',', '.').replace(/^\.(?=\d)/, '0.'))
  .regex(/^\d{1,9}(\.\d{1,4})?$/, { ...says('invalid.number'), abort: true });

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const idParams = z.object({ id });

/** What every write from the phone's outbox carries. */
export const queuedWrite = z.object({ id, at: instant });
export type QueuedWrite = z.infer<typeof queuedWrite>;
