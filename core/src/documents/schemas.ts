import { z } from 'zod';
import { date, id, instant, says } from '../api/fields';
import { fileSchema } from '../files/schemas';
import { nameSchema } from '../staff/user';

export const documentTypes = [
  'passport',
  'visa',
  'shareCode',
  'residencePermit',
  'identityCard',
  'birthCertificate',
  'other',
] as const;

const docType = z.enum(documentTypes, says('invalid.documentType'));

export const newDocumentSchema = z.object({
  id,
  docType,
  fileId: id,
  expiresOn: date.nullish(),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const documentSchema = newDocumentSchema.extend({
  userId: id,
  file: fileSchema,
  expiresOn: date.nullable(),
  status: z.enum(['pending', 'verified', 'rejected', 'expired']),
  reviewerNote: z.string().nullable(),
  uploadedAt: instant,
  /** The newest verified document: the one that the right to work rests on. */
  isCurrent: z.boolean(),
});
export type RightToWorkDoc = z.infer<typeof documentSchema>;

export const documentToReviewSchema = documentSchema.extend({
  worker: nameSchema,
});
export type DocumentToReview = z.infer<typeof documentToReviewSchema>;

export const expiringSchema = z.object({
  id,
  userId: id,
  worker: nameSchema,
  /** A document has a type, and a qualification a title. */
  docType: docType.nullable(),
  title: z.string().nullable(),
  expiresOn: date,
  isExpired: z.boolean(),
});
export type Expiring = z.infer<typeof expiringSchema>;
