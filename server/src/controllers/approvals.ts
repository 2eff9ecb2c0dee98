import { approvalCountsSchema } from '@rotalight/core/approvals/schemas';
import { countWaiting } from '../services/approvals/queries';
import { controller } from './controller';

export const count = controller({
  summary: 'How many of each kind wait for a decision',
  answer: approvalCountsSchema,
  handle: ({ db, caller }) => countWaiting(db, caller.agencyId),
});
