import { z } from 'zod';
import { email, id, says } from '../api/fields';
import { userSchema } from '../staff/user';

export const CODE_DIGITS = 6;

export const codeRequestSchema = z.object({ email });

export const codeProofSchema = z.object({
  email,
  code: z
    .string(says('invalid.code'))
    .trim()
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), says('invalid.code')),
  agencyId: id.nullish(),
});
export type CodeProof = z.infer<typeof codeProofSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().max(2000),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const refreshSchema = tokensSchema.pick({ refreshToken: true });

export const signInSchema = tokensSchema.extend({ user: userSchema });
export type SignIn = z.infer<typeof signInSchema>;
