import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  acknowledgementSchema,
  alertQuerySchema,
  alertSchema,
} from '@rotalight/core/safety/alerts';
import { acknowledgeAlert } from '../services/alerts/acknowledgeAlert';
import { selectAlerts } from '../services/alerts/queries';
import { controller } from './controller';

export const list = controller({
  summary: 'Safety alerts: open calls for help first, then the newest',
  query: alertQuerySchema,
  answer: pageOf(alertSchema),
  handle: ({ db, caller }, { query }) =>
    selectAlerts(db, caller.agencyId, query),
});

export const acknowledge = controller({
  summary:
    'Acknowledge an alert, unless help was called after `calledAt`. A second acknowledgement changes nothing.',
  params: idParams,
  body: acknowledgementSchema,
  answer: alertSchema,
  handle: (context, { params, body }) =>
    acknowledgeAlert(context, params.id, body),
});
