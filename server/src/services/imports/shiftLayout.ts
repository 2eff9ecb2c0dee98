import type { Agency } from '@rotalight/core/agency/schemas';
import { email, freeText, id, shortText } from '@rotalight/core/api/fields';
import { z } from 'zod';
import {
  amountCell,
  timeCell,
  wholeNumberCell,
  wordCell,
  yesNoCell,
} from './cells';
import { dateCell } from './dateCell';

export function shiftLayout(agency: Agency) {
  return {
    cells: z.object({
      site: shortText,
      role: shortText,
      date: dateCell(agency.locale),
      start: timeCell,
      end: timeCell,
      rate: amountCell(agency),
      rateUnit: wordCell([
        ['hour', 'hour', 'hourly', 'per hour', 'hr', 'h'],
        ['shift', 'shift', 'per shift'],
      ]).default('hour'),
      breakMin: wholeNumberCell.optional(),
      loneWorker: yesNoCell.optional(),
      needsApproval: yesNoCell.optional(),
      workerEmail: email.optional(),
      assigneeId: id.optional(),
      notes: freeText.optional(),
    }),
    aliases: {
      site: ['site name', 'location'],
      role: ['job', 'position'],
      start: ['start at', 'start time', 'from'],
      end: ['end at', 'end time', 'finish', 'to'],
      rate: ['pay rate'],
      rateUnit: ['unit', 'per'],
      breakMin: ['break', 'break mins', 'break minutes', 'unpaid break'],
      loneWorker: ['lone', 'lone working'],
      needsApproval: ['approval'],
      workerEmail: [
        'worker',
        'email',
        'assignee',
        'assignee email',
        'assigned to',
      ],
      notes: ['note', 'comments'],
    },
  };
}
