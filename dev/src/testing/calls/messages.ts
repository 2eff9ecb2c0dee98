import { randomUUID } from 'node:crypto';
import { sampleFiles } from '../../standIns/sampleFiles';
import { aWrite } from '../builders';
import { aMessage, latestConversationOf } from '../chat';
import type { Client } from '../client';
import { aFile } from '../files';
import { aNewsItem } from '../news';
import { aFilledForm, aReport, aReportForm } from '../reports';
import { counting, firstIn, listing, naming, type Examples } from './call';
import { heldShift } from './rota';
import type { Scene } from './scene';

const readUpTo = { body: { cursor: '2' } };
const readMark = { body: { andEarlier: true } };
const design = {
  title: 'Patrol',
  fields: [
    {
      key: 'gate',
      label: 'The gate',
      type: 'choice',
      required: true,
      options: ['Open', 'Shut'],
    },
  ],
};

const report = async (scene: Scene) =>
  aReport(scene.worker, await aReportForm(scene));

/** With a message from each side. */
async function conversation({ coordinator, worker }: Scene) {
  const { id } = await latestConversationOf(worker);
  await aMessage(worker, id, 'Hello');
  await aMessage(coordinator, id, 'Hello');
  return { id };
}

async function messageFrom(sender: Client, { worker }: Scene) {
  return {
    params: { id: (await latestConversationOf(worker)).id },
    body: aWrite({
      body: 'Hello',
      attachmentFileId: (await aFile(sender, sampleFiles.jpeg().bytes)).id,
    }),
  };
}

async function notification(scene: Scene) {
  await heldShift(scene);
  return firstIn(scene.worker, '/notifications');
}

export const messageCalls: Examples = {
  'GET /conversations': listing(conversation),
  'GET /conversations/:id/messages': naming(conversation),
  'POST /conversations/:id/messages': scene => messageFrom(scene.worker, scene),
  'POST /conversations/:id/read': naming(conversation, readUpTo),
  'GET /admin/conversations': listing(conversation),
  'POST /admin/conversations': ({ worker }) => ({
    body: { userId: worker.id, title: 'Uniform' },
  }),
  'GET /admin/conversations/:id': naming(conversation),
  'GET /admin/conversations/:id/messages': naming(conversation),
  'POST /admin/conversations/:id/messages': scene =>
    messageFrom(scene.coordinator, scene),
  'POST /admin/conversations/:id/read': naming(conversation, readUpTo),

  'GET /news': listing(aNewsItem, { isAgencyWide: true }),
  'GET /news/unread': counting(aNewsItem, { isAgencyWide: true }),
  'GET /news/:id': naming(aNewsItem, { isAgencyWide: true }),
  'POST /news/:id/read': naming(aNewsItem, { ...readMark, isAgencyWide: true }),
  'GET /admin/news': listing(aNewsItem),
  'POST /admin/news': () => ({
    body: { title: 'New uniforms', body: 'Collect yours.' },
  }),
  'DELETE /admin/news/:id': naming(aNewsItem),

  'GET /notifications': listing(notification),
  'GET /notifications/unread': counting(notification),
  'POST /notifications/:id/read': naming(notification, readMark),
  'PUT /push-token': () => ({
    body: { token: `token-${randomUUID()}`, platform: 'ios' },
  }),

  'GET /report-forms': listing(aReportForm, { isAgencyWide: true }),
  'POST /reports': async scene => ({
    body: aFilledForm(await aReportForm(scene), {
      shiftId: (await heldShift(scene)).id,
      fileIds: [(await aFile(scene.worker)).id],
    }),
    agencyWideField: 'body.formId',
  }),
  'GET /reports': listing(report),
  'GET /reports/:id': naming(report),
  'GET /admin/reports': async scene => {
    const { id, formId } = await report(scene);
    return { query: { formId }, shows: id };
  },
  'GET /admin/report-forms': listing(aReportForm),
  'POST /admin/report-forms': () => ({ body: design }),
  'PUT /admin/report-forms/:id': naming(aReportForm, { body: design }),
  'PATCH /admin/report-forms/:id': naming(aReportForm, {
    body: { isWithdrawn: true },
  }),
};
