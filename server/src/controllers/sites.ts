import { idParams } from '@rotalight/core/api/fields';
import {
  checkpointSchema,
  newCheckpointSchema,
  newSiteSchema,
  siteSchema,
} from '@rotalight/core/sites/schemas';
import { addCheckpoint } from '../services/sites/addCheckpoint';
import { insertSite } from '../services/sites/queries';
import { controller } from './controller';

export const create = controller({
  summary: 'Add a site. With no radius, it takes the agency’s default.',
  body: newSiteSchema,
  answer: siteSchema,
  handle: ({ db, caller }, { body }) => insertSite(db, caller.agencyId, body),
});

export const createCheckpoint = controller({
  summary: 'Add a checkpoint, with the code for its QR sign',
  params: idParams,
  body: newCheckpointSchema,
  answer: checkpointSchema,
  handle: (context, { params, body }) =>
    addCheckpoint(context, params.id, body),
});
