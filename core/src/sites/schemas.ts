import { z } from 'zod';
import {
  id,
  latitude,
  longitude,
  shortText,
  text,
  timeZone,
} from '../api/fields';

export const geofenceRadius = z.int().min(10).max(50_000);

export const siteSchema = z.object({
  id,
  name: shortText,
  address: text,
  lat: latitude,
  lng: longitude,
  timeZone,
  geofenceRadiusM: geofenceRadius,
});
export type Site = z.infer<typeof siteSchema>;

export const newSiteSchema = siteSchema
  .omit({ id: true })
  .partial({ geofenceRadiusM: true });
export type NewSite = z.infer<typeof newSiteSchema>;

export const checkpointSchema = z.object({
  id,
  siteId: id,
  label: shortText,
  code: z.string(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const newCheckpointSchema = checkpointSchema.pick({
  label: true,
  lat: true,
  lng: true,
});
export type NewCheckpoint = z.infer<typeof newCheckpointSchema>;
