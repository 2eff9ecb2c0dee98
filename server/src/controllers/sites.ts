import { idParams } from '@rotalight/core/api/fields';
import { pageOf, searchQuery } from '@rotalight/core/api/paging';
import {
  checkpointSchema,
  newCheckpointSchema,
  newSiteSchema,
  siteSchema,
} from '@rotalight/core/sites/schemas';
import { orNotFound } from '../services/refusals';
import { addCheckpoint } from '../services/sites/addCheckpoint';
import { listCheckpoints } from '../services/sites/listCheckpoints';
import {
  insertSite,
  markCheckpointRemoved,
  selectSitePage,
  updateSite,
} from '../services/sites/queries';
import { controller } from './controller';

export const list = controller({
  summary: 'The agency’s sites, by name',
  query: searchQuery,
  answer: pageOf(siteSchema),
  handle: ({ db, caller }, { query }) =>
    selectSitePage(db, caller.agencyId, query),
});

export const create = controller({
  summary: 'Add a site. With no radius, it takes the agency’s default.',
  body: newSiteSchema,
  answer: siteSchema,
  handle: ({ db, caller }, { body }) => insertSite(db, caller.agencyId, body),
});

export const change = controller({
  summary: 'Change a site',
  params: idParams,
  body: newSiteSchema,
  answer: siteSchema,
  handle: ({ db, caller }, { params, body }) =>
    orNotFound('site', updateSite(db, caller.agencyId, params.id, body)),
});

export const checkpoints = controller({
  summary: 'A site’s checkpoints, with their codes',
  params: idParams,
  answer: pageOf(checkpointSchema),
  handle: (context, { params }) => listCheckpoints(context, params.id),
});

export const createCheckpoint = controller({
  summary: 'Add a checkpoint, with the code for its QR sign',
  params: idParams,
  body: newCheckpointSchema,
  answer: checkpointSchema,
  handle: (context, { params, body }) =>
    addCheckpoint(context, params.id, body),
});

export const removeCheckpoint = controller({
  summary: 'Remove a checkpoint. Its scans are kept.',
  params: idParams,
  answer: checkpointSchema,
  handle: ({ db, caller }, { params }) =>
    orNotFound(
      'checkpoint',
      markCheckpointRemoved(db, caller.agencyId, params.id),
    ),
});
