import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  invitationSchema,
  listedUserSchema,
  newCoordinatorSchema,
  staffChangeSchema,
  staffQuerySchema,
} from '@rotalight/core/staff/schemas';
import { userSchema } from '@rotalight/core/staff/user';
import { changeStaff } from '../services/staff/changeStaff';
import { inviteOne } from '../services/staff/invite';
import { selectUserPage } from '../services/staff/queries';
import { controller } from './controller';

export const list = controller({
  summary: 'The agency’s workers or coordinators, by name',
  query: staffQuerySchema,
  answer: pageOf(listedUserSchema),
  handle: ({ db, caller }, { query }) =>
    selectUserPage(db, caller.agencyId, query),
});

export const inviteWorker = controller({
  summary: 'Invite a worker by e-mail',
  body: invitationSchema,
  answer: userSchema,
  handle: (context, { body }) => inviteOne(context, 'staff', body),
});

export const inviteCoordinator = controller({
  summary: 'Invite a coordinator by e-mail',
  body: newCoordinatorSchema,
  answer: userSchema,
  handle: (context, { body }) =>
    inviteOne(context, 'coordinator', { ...body, employmentType: 'employee' }),
});

export const change = controller({
  summary: 'Correct a person’s details, suspend them or bring them back',
  params: idParams,
  body: staffChangeSchema,
  answer: userSchema,
  handle: (context, { params, body }) => changeStaff(context, params.id, body),
});
