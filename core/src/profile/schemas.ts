import { z } from 'zod';
import { date, freeText, id, phone, says, shortText } from '../api/fields';
import { fileSchema } from '../files/schemas';
import { userSchema } from '../staff/user';
import { addressLines, addressSchema } from './address';
import { itemKinds } from './itemKinds';

/** A text field that may be left blank or left out, and is then null. */
function blankOr(field: z.ZodString) {
  return freeText
    .nullish()
    .transform(value => value || null)
    .pipe(field.nullable());
}

const vatNumber = z
  .string()
  .regex(/^(?=.*\d)[A-Za-z\d .-]{4,30}$/, says('invalid.vatNumber'));

const blankOrAddress = addressSchema
  .extend({ line1: freeText, city: freeText })
  .nullish()
  .transform(address =>
    address && addressLines(address).length > 0 ? address : null,
  )
  .pipe(addressSchema.nullable());

/** What a worker may change. Their e-mail address and terms are the agency's. */
export const personalDetailsSchema = z.object({
  firstName: shortText,
  lastName: shortText,
  phone: blankOr(phone),
  dateOfBirth: date.nullish(),
  address: blankOrAddress,
  vatNumber: blankOr(vatNumber),
});
export type PersonalDetails = z.infer<typeof personalDetailsSchema>;

export const itemDetailsSchema = z
  .object({
    kind: z.enum(itemKinds),
    title: shortText,
    level: blankOr(shortText),
    issuer: blankOr(shortText),
    validFrom: date.nullish(),
    validTo: date.nullish(),
    fileId: id.nullish(),
  })
  .refine(
    ({ validFrom, validTo }) => !validFrom || !validTo || validTo >= validFrom,
    { path: ['validTo'], ...says('invalid.endsBefore') },
  );
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

export const profileItemSchema = z.object({
  id,
  userId: id,
  kind: z.enum(itemKinds),
  title: z.string(),
  level: z.string().nullable(),
  issuer: z.string().nullable(),
  validFrom: date.nullable(),
  validTo: date.nullable(),
  fileId: id.nullable(),
  file: fileSchema.nullable(),
});
export type ProfileItem = z.infer<typeof profileItemSchema>;

export const profileSchema = userSchema.extend({
  vatNumber: z.string().nullable(),
  items: z.array(profileItemSchema),
});
export type Profile = z.infer<typeof profileSchema>;
