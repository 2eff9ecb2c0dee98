import { idParams } from '@rotalight/core/api/fields';
import {
  itemDetailsSchema,
  personalDetailsSchema,
  profileItemSchema,
  profileSchema,
} from '@rotalight/core/profile/schemas';
import { changePersonalDetails } from '../services/profile/changePersonalDetails';
import { deleteItem, selectProfile } from '../services/profile/queries';
import { saveItem } from '../services/profile/saveItem';
import { notFound } from '../services/refusals';
import { requireWorker } from '../services/staff/requireWorker';
import { controller } from './controller';

export const readOwn = controller({
  summary: 'Read your profile, with all of its items',
  answer: profileSchema,
  handle: ({ db, caller }) => selectProfile(db, caller.userId),
});

export const changeOwn = controller({
  summary: 'Replace your personal details',
  body: personalDetailsSchema,
  answer: profileSchema,
  handle: (context, { body }) => changePersonalDetails(context, body),
});

export const putItem = controller({
  summary: 'Add an item to your profile under a new id, or replace one',
  params: idParams,
  body: itemDetailsSchema,
  answer: profileItemSchema,
  handle: (context, { params, body }) => saveItem(context, params.id, body),
});

export const removeItem = controller({
  summary: 'Remove an item from your profile',
  params: idParams,
  async handle({ db, caller }, { params }) {
    const removed = await deleteItem(db, caller.userId, params.id);
    if (removed === 0) throw notFound('profile item');
  },
});

export const readForWorker = controller({
  summary: 'Read a worker’s profile',
  params: idParams,
  answer: profileSchema,
  async handle(context, { params }) {
    await requireWorker(context, params.id);
    return selectProfile(context.db, params.id);
  },
});
