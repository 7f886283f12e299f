import { expect, test } from 'vitest';
import { offsetLocation } from '../testing/create-requests';
import { renderMap } from './render-map';

function renderEastwardRoute(start, meters) {
  return renderMap([
    { ...start, pickupCount: 7, dropoffCount: 0 },
    { ...offsetLocation(start, meters, 0), pickupCount: 0, dropoffCount: 7 },
  ]);
}

test.each([
  ['at the equator', { lat: 0, lng: 10 }],
  ['at a high latitude', { lat: 78, lng: 15 }],
  ['across the antimeridian', { lat: -17, lng: 179.99 }],
])('draws a route to the scale of its bar %s', (_, start) => {
  const svg = renderEastwardRoute(start, 8000);
  const [, startX, endX] = svg.match(/points="(\d+),\d+ (\d+),\d+"/);
  const [, barPixels, barKm] = svg.match(/v6h(\d+)v-6.*>(\d+) km</s);
  expect(((endX - startX) / barPixels) * barKm).toBeCloseTo(8, 1);
});

test('labels each stop with its rider count', () => {
  expect(renderEastwardRoute({ lat: 0, lng: 0 }, 8000)).toMatch(/>\+7<.*>−7</s);
});
