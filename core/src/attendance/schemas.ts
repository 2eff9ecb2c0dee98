import { z } from 'zod';
import {
  freeText,
  id,
  instant,
  latitude,
  longitude,
  queuedWrite,
  text,
} from '../api/fields';

export const welfareInterval = z.int().min(1).max(720);

export const attendanceSchema = z.object({
  id,
  shiftId: id,
  userId: id,
  checkInAt: instant,
  /** What the phone's own clock said, before any correction. */
  checkInDeviceAt: instant,
  checkInLat: latitude.nullable(),
  checkInLng: longitude.nullable(),
  accuracyM: z.number().nullable(),
  insideFence: z.boolean(),
  outsideReason: freeText.nullable(),
  flags: z.array(
    z.enum(['outside', 'no_location', 'mocked', 'clock', 'shift_changed']),
  ),
  /** The interval that a lone shift began with; null on any other shift. */
  welfareIntervalMin: z.int().nullable(),
  /** The shift's end as the worker knows it. */
  expectedEndAt: instant,
  checkOutAt: instant.nullable(),
  /** The coordinator, when it wasn't the worker who checked out. */
  checkedOutBy: id.nullable(),
  checkpointScans: z.array(z.object({ checkpointId: id, at: instant })),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const checkInSchema = queuedWrite
  .extend({
    shiftId: id,
    lat: latitude.nullable(),
    lng: longitude.nullable(),
    accuracyM: z.number().min(0).nullable(),
    mocked: z.boolean().nullish(),
    outsideReason: freeText.nullish(),
    /** The interval that the phone began its checks with, perhaps offline. */
    welfareIntervalMin: welfareInterval.nullish(),
  })
  .refine(
    ({ lat, lng, accuracyM }) =>
      (lat === null) === (lng === null) &&
      (lat === null) === (accuracyM === null),
    { path: ['lat'], error: 'Give lat, lng and accuracyM together, or none.' },
  );
export type CheckIn = z.infer<typeof checkInSchema>;

export const checkOutSchema = queuedWrite.extend({ shiftId: id });
export type CheckOut = z.infer<typeof checkOutSchema>;

export const scanSchema = queuedWrite.extend({ shiftId: id, code: text });
export type Scan = z.infer<typeof scanSchema>;
