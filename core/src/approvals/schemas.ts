import { z } from 'zod';

/** How many of each kind wait for a coordinator's decision. */
export const approvalCountsSchema = z.record(
  z.enum([
    'requests',
    'releases',
    'timesheets',
    'expenses',
    'documents',
    'bankChanges',
  ]),
  z.int(),
);
export type ApprovalCounts = z.infer<typeof approvalCountsSchema>;
