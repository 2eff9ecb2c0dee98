import {
  codeProofSchema,
  codeRequestSchema,
  refreshSchema,
  signInSchema,
  tokensSchema,
} from '@rotalight/core/auth/schemas';
import { refreshSession } from '../services/auth/refreshSession';
import { sendCode } from '../services/auth/sendCode';
import { signOut } from '../services/auth/signOut';
import { verifyCode } from '../services/auth/verifyCode';
import { controller, publicController } from './controller';

export const askForCode = publicController({
  summary: 'E-mail a sign-in code. Every address gets the same answer.',
  body: codeRequestSchema,
  handle: (context, { body }) => sendCode(context, body.email),
});

export const verify = publicController({
  summary: 'Sign in with a code',
  body: codeProofSchema,
  answer: signInSchema,
  handle: (context, { body }) => verifyCode(context, body),
});

export const refresh = publicController({
  summary: 'Trade a refresh token for new tokens',
  body: refreshSchema,
  answer: tokensSchema,
  handle: (context, { body }) => refreshSession(context, body.refreshToken),
});

export const leave = controller({
  summary: 'End this sign-in and close its sockets',
  handle: signOut,
});
