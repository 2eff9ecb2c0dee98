import { z } from 'zod';
import { freeText, says, shortText } from '../api/fields';
import { limits } from '../api/limits';

const optionalLine = freeText
  .max(limits.nameCharacters, says('invalid.nameTooLong'))
  .optional();

export const addressSchema = z.object({
  line1: shortText,
  line2: optionalLine,
  city: shortText,
  postcode: optionalLine,
  country: optionalLine,
});
export type Address = z.infer<typeof addressSchema>;

/** The address as it goes on an envelope, with no empty line. */
export function addressLines(address: Address): string[] {
  const { line1, line2, city, postcode, country } = address;
  return [line1, line2, city, postcode, country].flatMap(line => line || []);
}
