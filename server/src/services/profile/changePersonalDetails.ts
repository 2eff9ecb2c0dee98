import type { PersonalDetails } from '@rotalight/core/profile/schemas';
import type { CallerContext } from '../../context';
import { agencyToday } from '../agency/agencyToday';
import { invalidFields } from '../refusals';
import { updatePersonalDetails } from './queries';

export async function changePersonalDetails(
  context: CallerContext,
  details: PersonalDetails,
) {
  const { dateOfBirth } = details;
  if (dateOfBirth && dateOfBirth >= (await agencyToday(context))) {
    throw invalidFields({ dateOfBirth: 'Choose a date in the past.' });
  }
  return updatePersonalDetails(context.db, context.caller.userId, details);
}
