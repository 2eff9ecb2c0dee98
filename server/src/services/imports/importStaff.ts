import { invitationSchema } from '@rotalight/core/staff/schemas';
import type { CallerContext } from '../../context';
import { invalidFields } from '../refusals';
import { invite } from '../staff/invite';
import { selectUsersByEmail } from '../staff/queries';
import { wordCell } from './cells';
import { openCsv } from './openCsv';

const layout = {
  cells: invitationSchema.extend({
    employmentType: wordCell([
      ['employee', 'employee', 'employed', 'paye'],
      [
        'subcontractor',
        'subcontractor',
        'sub-contractor',
        'contractor',
        'self-employed',
        'self employed',
      ],
    ]),
  }),
  aliases: {
    email: ['email address'],
    firstName: ['forename', 'given name'],
    lastName: ['surname', 'family name'],
    employmentType: ['employment', 'type'],
    phone: ['phone number', 'mobile', 'mobile number', 'telephone'],
  },
};

export async function importStaff(context: CallerContext, csv: string) {
  const { typedIn, read, ignoredColumns } = await openCsv(csv, layout);
  const invited = await selectUsersByEmail(
    context.db,
    context.caller.agencyId,
    typedIn('email'),
  );
  const rowOfAddress = new Map<string, number>();

  const records = await read((person, row) => {
    const earlierRow = rowOfAddress.get(person.email);
    if (earlierRow)
      throw invalidFields({ email: `Row ${earlierRow} has this address too.` });
    if (invited.has(person.email))
      throw invalidFields({ email: 'Somebody here already has this address.' });
    rowOfAddress.set(person.email, row);
    return person;
  });

  await invite(context, 'staff', records);
  return { created: records.length, ignoredColumns };
}
