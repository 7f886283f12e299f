import { expect } from '@playwright/test';
import { NETWORK_ERROR, test } from './support/browser-test';
import { MAP_ATTRIBUTION } from './support/map-style-server';
import {
  choosePlace,
  expectText,
  getButton,
  locateAt,
  searchJourney,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

async function openOriginPicker(page) {
  await tapButton(page, 'Find a route');
  await choosePlace(page, 'To', 'tech');
  await tapButton(page, /^From:/);
}

async function openRouteDetail(page, route) {
  await searchJourney(page, route.stops[1].name);
  await tapButton(page, /^North Line/i);
}

test('searches from the current location', async ({ rider, route, openApp }) => {
  const page = await openApp(rider, locateAt(route.stops[2]));
  await openOriginPicker(page);

  await tapButton(page, 'Use my location');

  await expect(getButton(page, 'Pickup at 08:25')).toBeVisible();
});

test('falls back to the list when location is denied', async ({ rider, route, openApp }) => {
  const page = await openApp(rider, { permissions: [] });
  await openOriginPicker(page);

  await tapButton(page, 'Use my location');
  await expectText(page, 'Type an address or a stop instead.');
  await tapDialogButton(page, route.stops[0].name);

  await expect(getButton(page, 'Pickup at 08:00')).toBeVisible();
});

test('searches from a point picked on the map', async ({ rider, route, openApp }) => {
  const page = await openApp(rider, { reducedMotion: 'reduce' });
  await openOriginPicker(page);
  await tapButton(page, 'Pick on the map');
  await expectText(page, MAP_ATTRIBUTION);
  const map = await page.locator('canvas').boundingBox();

  // The map frames the whole route, so its southern end is the first stop.
  await page.mouse.move(map.x + map.width / 2, map.y + map.height - 44);
  await page.mouse.down();
  await page.mouse.move(map.x + map.width / 2, map.y + map.height / 2, { steps: 5 });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
  await page.mouse.up();
  await tapButton(page, 'Use this point');

  await expect(getButton(page, /^North Line/i)).toContainText(route.stops[0].name);
});

test('draws the line and markers when the map style fails', async ({
  rider,
  route,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(NETWORK_ERROR);
  const page = await openApp(rider);
  await page.route('**/style.json', (request) => request.abort());

  await openRouteDetail(page, route);

  await expect(page.getByText('On', { exact: true })).toBeVisible();
  await expect
    .poll(async () => countAmberPixels(page, await page.locator('canvas').screenshot()))
    .toBeGreaterThan(50);
});

function countAmberPixels(page, png) {
  return page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      const amberAbgr = 0xff1cb8ff;
      return new Uint32Array(
        canvas.getImageData(0, 0, image.width, image.height).data.buffer,
      ).filter((pixel) => pixel === amberAbgr).length;
    },
    [...png],
  );
}

test('books from the stop list when there is no map at all', async ({
  rider,
  route,
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(/WebGL|GPU/i);
  const page = await openApp(rider, {
    prepare: (newPage) =>
      newPage.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null)),
  });
  await openRouteDetail(page, route);
  await expectText(page, 'The map is not available');

  await tapButton(page, /Riverside Market/);
  await tapDialogButton(page, 'Get on here');
  await tapButton(page, 'Reserve');

  await expectText(page, 'Riverside Market to Tech Park');
});

test('explains a reservation longer than eight weeks', async ({ rider, route, openApp }) => {
  const page = await openApp(rider);
  await openRouteDetail(page, route);

  await page.getByLabel('End date').fill('2027-04-26');

  await expectText(page, 'Reserve at most 8 weeks at a time.');
  await expect(getButton(page, 'Reserve')).toBeDisabled();
});

test('adds weekend chips for a departure that runs then', async ({
  server,
  rider,
  route,
  openApp,
}) => {
  await server.runAsOperator(`update schedule set weekdays = '{1,6}'`);
  const page = await openApp(rider);

  await openRouteDetail(page, route);

  await expect(page.getByRole('checkbox')).toHaveText(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
});
