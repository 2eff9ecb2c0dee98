import { z } from 'zod';

export const importResultSchema = z.object({
  created: z.int(),
  /** The file's columns that the import has no use for, if it had any. */
  ignoredColumns: z.array(z.string()).optional(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importTemplates = {
  staff: `email,first name,last name,employment type,phone
ana.silva@example.com,Ana,Silva,employee,+44 7700 900123
`,
  shifts: `site,role,date,start,end,rate,rate unit,break,lone worker,needs approval,worker email,notes
Harbour House,Receptionist,2030-01-31,09:00,17:00,12.50,hour,30,no,no,,Collect your pass
`,
};
