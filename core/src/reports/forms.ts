import { z } from 'zod';
import { id, shortText } from '../api/fields';

export const MOST_FIELDS = 50;
const MOST_OPTIONS = 50;

export const fieldTypes = [
  'shortText',
  'longText',
  'number',
  'date',
  'yesNo',
  'choice',
] as const;

function areDistinct(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** It names a property of the answers, so it can't be one that objects reserve. */
export const fieldKey = z
  .string()
  .regex(/^[a-z][\w-]{0,63}$/i, 'Use a letter, then letters, digits, - or _.')
  .refine(
    key => key !== 'prototype' && !(key in Object.prototype),
    'This key is reserved.',
  );

const fieldSchema = z
  .object({
    key: fieldKey,
    label: shortText,
    type: z.enum(fieldTypes),
    required: z.boolean().default(false),
    /** What a `choice` offers. */
    options: z
      .array(shortText)
      .max(MOST_OPTIONS, `Give ${MOST_OPTIONS} options at most.`)
      .refine(areDistinct, 'List each option once.')
      .default([]),
  })
  .refine(field => field.type !== 'choice' || field.options.length >= 2, {
    path: ['options'],
    error: 'Give at least two options.',
  });
export type ReportField = z.infer<typeof fieldSchema>;

export const formDesignSchema = z.object({
  title: shortText,
  fields: z
    .array(fieldSchema)
    .min(1, 'Add at least one question.')
    .max(MOST_FIELDS, `A form has ${MOST_FIELDS} questions at most.`)
    .refine(
      fields => areDistinct(fields.map(field => field.key)),
      'Give each question its own key.',
    ),
});
export type FormDesign = z.infer<typeof formDesignSchema>;

export const formVersion = z.int32().min(1);

export const withdrawalSchema = z.object({ isWithdrawn: z.boolean() });

export const reportFormSchema = formDesignSchema.extend({
  ...withdrawalSchema.shape,
  id,
  agencyId: id,
  /** Goes up with each edit. */
  version: formVersion,
});
export type ReportForm = z.infer<typeof reportFormSchema>;
