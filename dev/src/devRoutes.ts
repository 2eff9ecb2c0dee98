import express from 'express';
import { signInWithoutCode, type Backstage } from './backstage';
import type { ReceivedMail } from './mailbox';
import { bringChecksForward, selectCodesInReach } from './safetyTools';

const MAILS_SHOWN = 3;

/** What the preview's side panel calls. Only the preview's own server has these. */
export function devRoutes(backstage: Backstage, mails: ReceivedMail[]) {
  return express()
    .get('/dev/mails', (_request, response) =>
      response.json(mails.slice(-MAILS_SHOWN).reverse()),
    )
    .get('/dev/checkpoints', async (_request, response) =>
      response.json(await selectCodesInReach(backstage)),
    )
    .post('/dev/check-due', async (_request, response) => {
      await bringChecksForward(backstage);
      response.status(204).end();
    })
    .post('/dev/sign-in/:email', async ({ params }, response) =>
      response.json(await signInWithoutCode(backstage, params.email)),
    );
}
