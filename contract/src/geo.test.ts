import fc from 'fast-check';
import { expect, test } from 'vitest';

import { distanceKm, snapToGrid } from './geo';

fc.configureGlobal({ numRuns: 500, seed: 2027 });

const degrees = (limit) =>
  fc.integer({ max: limit * 1e5, min: -limit * 1e5 }).map((units) => units / 1e5);
const sites = fc.record({ lat: degrees(90), lng: degrees(180) });

test('distances are along the globe, across the date line too', () => {
  expect(distanceKm({ lat: 34.05, lng: -118.25 }, { lat: 40.71, lng: -74.01 })).toBeCloseTo(
    3936,
    -1,
  );
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('a snapped site is within half a cell’s diagonal of the real one', () => {
  fc.assert(
    fc.property(sites, (site) => {
      expect(distanceKm(site, snapToGrid(site))).toBeLessThan(3.7);
    }),
  );
});

test('a snapped site says nothing of where in its cell the real one is', () => {
  fc.assert(
    fc.property(sites, fc.integer({ max: 100, min: 1 }), (site, percent) => {
      const center = snapToGrid(site);
      const toward = (axis) => site[axis] + ((center[axis] - site[axis]) * percent) / 100;
      expect(distanceKm(center, snapToGrid({ lat: toward('lat'), lng: toward('lng') }))).toBe(0);
    }),
  );
});
