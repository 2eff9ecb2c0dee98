import { distance } from '@turf/distance';

export type Position = { lat: number; lng: number };
export type Fix = Position & { accuracyM: number; mocked?: boolean };
export type Fence = Position & { geofenceRadiusM: number };

const MOST_ALLOWANCE_M = 100;
const POOR_ACCURACY_M = 200;

export function metresBetween(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

export function isInsideFence(fence: Fence, fix: Fix): boolean {
  const allowanceM = Math.min(fix.accuracyM, MOST_ALLOWANCE_M);
  return metresBetween(fence, fix) <= fence.geofenceRadiusM + allowanceM;
}

export function isPoorFix(fix: Fix): boolean {
  return fix.accuracyM > POOR_ACCURACY_M;
}
