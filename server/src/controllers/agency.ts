import {
  agencySchema,
  configChangeSchema,
} from '@rotalight/core/agency/schemas';
import { changeConfig } from '../services/agency/changeConfig';
import { readAgency } from '../services/agency/readAgency';
import { controller } from './controller';

export const read = controller({
  summary: 'The caller’s agency, with its labels, menu and settings',
  answer: agencySchema,
  handle: readAgency,
});

export const change = controller({
  summary: 'Change the config. Labels merge, and other keys replace.',
  body: configChangeSchema,
  answer: agencySchema,
  handle: (context, { body }) => changeConfig(context, body),
});
