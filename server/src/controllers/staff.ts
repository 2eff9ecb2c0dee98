import { idParams } from '@rotalight/core/api/fields';
import {
  invitationSchema,
  staffChangeSchema,
} from '@rotalight/core/staff/schemas';
import { userSchema } from '@rotalight/core/staff/user';
import { changeStaff } from '../services/staff/changeStaff';
import { inviteStaff } from '../services/staff/inviteStaff';
import { controller } from './controller';

export const invite = controller({
  summary: 'Invite a worker by e-mail',
  body: invitationSchema,
  answer: userSchema,
  handle: (context, { body }) => inviteStaff(context, body),
});

export const change = controller({
  summary: 'Suspend a person, or bring them back',
  params: idParams,
  body: staffChangeSchema,
  answer: userSchema,
  handle: (context, { params, body }) => changeStaff(context, params.id, body),
});
