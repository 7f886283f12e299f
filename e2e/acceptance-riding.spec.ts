import { expect } from '@playwright/test';
import { createRider } from '@shuttle/dev/testing/people';
import { bookTrip, driveTrip, fillSeats, getPointAtKm } from '@shuttle/dev/testing/rides';
import { toInstant } from '@shuttle/dev/testing/test-server';
import { test } from './support/browser-test';
import {
  expectText,
  finishRun,
  getButton,
  locateAt,
  openTab,
  searchJourney,
  startFirstRun,
  tapButton,
  toGeolocation,
} from './support/user-actions';

test.describe('riding', { tag: '@acceptance' }, () => {
  test('8. the marker moves and the ETA falls, until the location stops', async ({
    server,
    rider,
    driver,
    route,
    openApp,
  }) => {
    await bookTrip(rider, route, { pickupIndex: 2 });
    server.clock.set(toInstant('08:00'));
    const driverPage = await openApp(driver, {
      ...locateAt(route.stops[0]),
      prepare: (page) => page.clock.install(),
    });
    await startFirstRun(driverPage);
    const page = await openApp(rider);
    await tapButton(page, 'Track');
    const marker = page.getByRole('img', { name: 'Your van' });
    await expect(page.getByRole('img', { name: /^1[678] min$/ })).toBeVisible();
    const startY = (await marker.boundingBox()).y;

    for (const point of [0.25, 0.5, 0.75, 1, 1.25].map(getPointAtKm)) {
      await driverPage.context().setGeolocation(toGeolocation(point));
      server.clock.advance({ seconds: 10 });
      await driverPage.clock.runFor(10_000);
      await expect
        .poll(() =>
          server.runAsOperator('select from vehicle_position where lat = $1', [point.lat]),
        )
        .not.toEqual([]);
    }

    await expect(page.getByRole('img', { name: /^(\d|1[0-4]) min$/ })).toBeVisible();
    await expect.poll(async () => (await marker.boundingBox()).y).toBeLessThan(startY - 3);

    await driverPage.close();
    server.clock.advance({ minutes: 4 });
    await page.reload();

    await expectText(page, /Location unavailable — last seen 08:0[01]/);
  });

  test('9. a run that finishes 40 minutes late costs the booked price', async ({
    server,
    rider,
    driver,
    route,
    openApp,
  }) => {
    const trip = await bookTrip(rider, route);
    server.clock.set(toInstant('08:00'));
    const driverPage = await openApp(driver, locateAt(route.stops[0]));
    await startFirstRun(driverPage);
    await tapButton(driverPage, 'Board Ana Souza');

    server.clock.set(toInstant('09:15'));
    await finishRun(driverPage);

    const page = await openApp(rider);
    await openTab(page, 'Receipts');
    await expect(page.getByRole('main')).toContainText(/R\$2\.23.*Paid/);
    expect(server.processor.debits).toMatchObject([{ amount: trip.price_cents }]);
  });

  test('10. a no-show has no charge, and each boarded rider has one', async ({
    server,
    driver,
    route,
    openApp,
  }) => {
    await fillSeats(server, route, 3);
    server.clock.set(toInstant('08:00'));
    const page = await openApp(driver, locateAt(route.stops[0]));
    await startFirstRun(page);

    await tapButton(page, 'Board Rider 1');
    await tapButton(page, 'No-show Rider 2');
    await tapButton(page, 'Board Rider 3');
    await finishRun(page);

    await expect
      .poll(() => server.runAsOperator('select rider from ops.charge_list order by rider'))
      .toEqual([{ rider: 'Rider 1' }, { rider: 'Rider 3' }]);
  });

  test('11. three refusals show the failure and block new reservations', async ({
    server,
    driver,
    route,
    openApp,
  }) => {
    const rider = await createRider(server, { card: 'refuse' });
    const page = await openApp(rider);
    await driveTrip(server, driver, await bookTrip(rider, route));

    for (let retry = 0; retry < 2; retry++) {
      server.clock.advance({ hours: 6 });
      await server.jobs.run('collect_charges');
    }

    await expectText(page, 'Payment failed — update card');
    await searchJourney(page);
    await tapButton(page, 'Pickup at 08:06');
    await expect(getButton(page, 'Reserve')).toBeDisabled();
  });
});
