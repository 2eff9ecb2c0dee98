import { z } from 'zod';
import { id, instant } from '../api/fields';
import { limits } from '../api/limits';

export const passkeySchema = z.object({
  id,
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

// The rest is WebAuthn's own JSON, as far as this project reads it.

const base64Url = z
  .string()
  .max(limits.textCharacters)
  .regex(/^[\w-]+={0,2}$/, 'Use base64url.');

export const passkeyOptionsSchema = z.object({ challenge: base64Url });

const credentialSchema = z.object({
  id: base64Url,
  rawId: base64Url,
  type: z.literal('public-key'),
  // An iPhone leaves this out.
  clientExtensionResults: z.object({}).default({}),
});

export const newPasskeySchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64Url,
    attestationObject: base64Url,
  }),
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

export const passkeyProofSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64Url,
    authenticatorData: base64Url,
    signature: base64Url,
  }),
});
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;
