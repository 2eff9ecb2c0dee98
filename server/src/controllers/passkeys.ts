import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { signInSchema } from '@rotalight/core/auth/schemas';
import {
  newPasskeySchema,
  passkeyOptionsSchema,
  passkeyProofSchema,
  passkeySchema,
} from '@rotalight/core/passkeys/schemas';
import { z } from 'zod';
import {
  addPasskey,
  beginAddingPasskey,
} from '../services/passkeys/addPasskey';
import { deletePasskey, selectPasskeys } from '../services/passkeys/queries';
import {
  androidAssociation,
  appleAssociation,
} from '../services/passkeys/relyingParty';
import {
  beginPasskeySignIn,
  signInByPasskey,
} from '../services/passkeys/signInByPasskey';
import { notFound } from '../services/refusals';
import { controller, publicController } from './controller';

export const beginSignIn = publicController({
  summary: 'Get WebAuthn’s options for signing in with a passkey',
  answer: passkeyOptionsSchema,
  handle: beginPasskeySignIn,
});

export const signIn = publicController({
  summary: 'Sign in with a passkey',
  body: passkeyProofSchema,
  answer: signInSchema,
  handle: (context, { body }) => signInByPasskey(context, body),
});

export const list = controller({
  summary: 'List your passkeys, oldest first',
  query: pageQuery,
  answer: pageOf(passkeySchema),
  handle: ({ db, caller }, { query }) =>
    selectPasskeys(db, caller.userId, query),
});

export const beginAdding = controller({
  summary:
    'Get WebAuthn’s options for a new passkey. It needs a sign-in from the last 5 minutes.',
  answer: passkeyOptionsSchema,
  handle: beginAddingPasskey,
});

export const add = controller({
  summary: 'Add the passkey that was made from those options',
  body: newPasskeySchema,
  answer: passkeySchema,
  handle: (context, { body }) => addPasskey(context, body),
});

export const remove = controller({
  summary: 'Remove a passkey',
  params: idParams,
  async handle({ db, caller }, { params }) {
    const removed = await deletePasskey(db, caller.userId, params.id);
    if (removed === 0) throw notFound('passkey');
  },
});

export const forApple = publicController({
  summary: 'Tell iOS which app may use this domain’s passkeys',
  answer: z.object({ webcredentials: z.object({ apps: z.array(z.string()) }) }),
  handle: ({ settings }) => appleAssociation(settings),
});

export const forAndroid = publicController({
  summary: 'Tell Android which app may use this domain’s passkeys',
  answer: z.array(
    z.object({ relation: z.array(z.string()), target: z.looseObject({}) }),
  ),
  handle: ({ settings }) => androidAssociation(settings),
});
