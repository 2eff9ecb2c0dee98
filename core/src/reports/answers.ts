import { z } from 'zod';
import { date, says, shortText, text } from '../api/fields';
import type { Format } from '../format/createFormat';
import type { LabelKey } from '../labels/defaults';
import { fieldKey, type ReportField } from './forms';

/** Answers by their fields' keys, before they are held against a form. */
export const answersSchema = z.record(fieldKey, z.string().nullable());
export type Answers = z.infer<typeof answersSchema>;
type Answer = Answers[string];

/** A script may send a number or a boolean where the phone sends text. */
export const sentAnswersSchema = z.record(
  fieldKey,
  z
    .union(
      [
        z.string(),
        z.number().transform(String),
        z.boolean().transform(isYes => (isYes ? 'yes' : 'no')),
      ],
      'Answer with text, a number, true or false.',
    )
    .nullable(),
);

export const yesAndNo = ['yes', 'no'] as const;

/** Unlike money, a reading can be below zero. */
const signedDecimal = z
  .string(says('invalid.number'))
  .overwrite(value => value.replace(',', '.').replace(/\B\./, '0.'))
  .regex(/^-?\d{1,15}(\.\d{1,6})?$/, says('invalid.number'));

function answerTo({ type, options, required }: ReportField) {
  const given: z.ZodType<Answer> = {
    shortText,
    longText: text,
    number: signedDecimal,
    date: z.string(says('invalid.required')).pipe(date),
    yesNo: z.enum(yesAndNo, says('invalid.yesOrNo')),
    choice: z.enum(options, says('invalid.option')),
  }[type];
  return z.preprocess(blankToNull, required ? given : given.nullable());
}

function blankToNull(answer: Answer | undefined): Answer {
  return answer?.trim() || null;
}

/** What a form with these fields takes. A question left out comes back as null. */
export function answersTo(fields: ReportField[]) {
  return z.strictObject(
    Object.fromEntries(fields.map(field => [field.key, answerTo(field)])),
  );
}

export function wordAnswer(
  { key, type }: ReportField,
  answers: Answers,
  wordingOf: (key: LabelKey) => string,
  format: Format,
): string {
  const answer = answers[key];
  if (!answer) return wordingOf('report.noAnswer');
  if (type === 'yesNo')
    return wordingOf(answer === 'yes' ? 'report.yes' : 'report.no');
  return type === 'date' ? format.date(answer, 'withYear') : answer;
}

/** The first long answer, which tells a report from others in a list. */
export function excerptOf(report: { fields: ReportField[]; answers: Answers }) {
  return report.fields
    .filter(field => field.type === 'longText')
    .map(field => report.answers[field.key])
    .find(Boolean);
}
