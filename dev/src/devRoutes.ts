import express from 'express';
import { signInWithoutCode, type Backstage } from './backstage';
import type { ReceivedMail } from './mailbox';

const MAILS_SHOWN = 3;

/** What the preview's side panel calls. Only the preview's own server has these. */
export function devRoutes(backstage: Backstage, mails: ReceivedMail[]) {
  return express()
    .get('/dev/mails', (_request, response) =>
      response.json(mails.slice(-MAILS_SHOWN).reverse()),
    )
    .post('/dev/sign-in/:email', async ({ params }, response) =>
      response.json(await signInWithoutCode(backstage, params.email)),
    );
}
