import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isInsideFence } from './fence';

const site = { lat: 51.5, lng: -0.12, geofenceRadiusM: 100 };
const isInside = (lat, accuracyM) =>
  isInsideFence(site, { lat, lng: site.lng, accuracyM });

test('a fix’s accuracy widens the fence', () => {
  assert.equal(isInside(51.50135, 60), true);
  assert.equal(isInside(51.50135, 20), false);
});

test('accuracy widens the fence by 100 m at most', () => {
  assert.equal(isInside(51.50189, 190), false);
});

test('the fence is as wide anywhere on Earth', () => {
  const METRES_A_DEGREE = 111_195;
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const fences = fc.record({
    lat: between(-80, 80),
    lng: between(-180, 180),
    geofenceRadiusM: between(10, 5000),
  });
  fc.assert(
    fc.property(fences, between(0, 5000), (fence, accuracyM) => {
      const edgeM = fence.geofenceRadiusM + Math.min(accuracyM, 100);
      const north = metres => ({
        lat: fence.lat + metres / METRES_A_DEGREE,
        lng: fence.lng,
        accuracyM,
      });
      assert.equal(isInsideFence(fence, north(edgeM - 1)), true);
      assert.equal(isInsideFence(fence, north(edgeM + 1)), false);
    }),
    { seed: 1 },
  );
});
