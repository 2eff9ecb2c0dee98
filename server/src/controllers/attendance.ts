import {
  attendanceSchema,
  checkInSchema,
  checkOutSchema,
} from '@rotalight/core/attendance/schemas';
import { checkIn } from '../services/attendance/checkIn';
import { checkOut } from '../services/attendance/checkOut';
import { controller } from './controller';

export const arrive = controller({
  summary: 'Check in. A second check-in returns the first, unchanged.',
  body: checkInSchema,
  answer: attendanceSchema,
  handle: (context, { body }) => checkIn(context, body),
});

export const leave = controller({
  summary: 'Check out. A second check-out changes nothing.',
  body: checkOutSchema,
  answer: attendanceSchema,
  handle: (context, { body }) => checkOut(context, body),
});
