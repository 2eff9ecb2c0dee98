import { z } from 'zod';
import { id } from '../api/fields';

export const fileSchema = z.object({
  id,
  mime: z.enum(['image/jpeg', 'image/png', 'image/heic', 'application/pdf']),
  sizeBytes: z.int(),
});
export type StoredFile = z.infer<typeof fileSchema>;
