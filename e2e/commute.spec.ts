import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  bookTrip,
  createRunControls,
  driveTrip,
  fillSeats,
  getPointAtKm,
  reserveTrips,
} from '@shuttle/dev/testing/rides';
import { addDeparture, createRoute, getRunId, STOPS } from '@shuttle/dev/testing/routes';
import { MONDAY, toInstant } from '@shuttle/dev/testing/test-server';
import { addDays } from '@shuttle/domain/calendar-date';
import { cancelTrip, listUpcomingTrips } from '@shuttle/domain/contract/bookings';
import { test } from './support/browser-test';
import {
  chooseDays,
  expectScreen,
  expectText,
  getButton,
  getTimetableRows,
  openFirstTicket,
  openTab,
  searchJourney,
  tapButton,
  tapDialogButton,
} from './support/user-actions';

function createReturnRoute(server) {
  const stops = STOPS.toReversed().map((stop) => ({
    ...stop,
    km_from_start: 11.2 - stop.km_from_start,
    offset_min: 35 - stop.offset_min,
  }));
  return createRoute(server, { name: 'South Line', stops, time: '17:30' });
}

async function listConfirmedDates(rider) {
  const trips = await rider.call(listUpcomingTrips);
  return trips.filter((trip) => trip.status === 'confirmed').map((trip) => trip.date);
}

test.describe('commuting', { tag: '@commute' }, () => {
  test('1. a round trip takes five taps from the search results', async ({
    server,
    rider,
    route,
    openApp,
  }) => {
    await addDeparture(server, await createReturnRoute(server), { time: '12:00' });
    const page = await openApp(rider);
    await searchJourney(page, route.stops[1].name);

    for (const name of [
      'Pickup at 08:06',
      'Reserve',
      'Book the way home',
      /^South Line/i,
      'Reserve',
    ])
      await tapButton(page, name);

    await expectScreen(page, 'My Trips');
    await expect(getTimetableRows(page).nth(1)).toContainText(
      /17:30.*Mon 1 Mar.*Tech Park to Praça São João/,
    );
    expect(await listConfirmedDates(rider)).toHaveLength(20);
  });

  test('2. a kept seat books ahead, changes its days and ends', async ({
    rider,
    route,
    openApp,
  }) => {
    const page = await openApp(rider);
    await searchJourney(page, route.stops[1].name);
    await tapButton(page, 'Pickup at 08:06');
    await chooseDays(page, ['Mon']);
    await page.getByRole('switch', { name: /Keep my seat/ }).click();
    await expectText(page, 'R$17.84 total');
    await tapButton(page, 'Reserve');
    const getWeeklyDates = (firstDate) =>
      Array.from({ length: 8 }, (_, week) => addDays(firstDate, 7 * week));
    await expect.poll(() => listConfirmedDates(rider)).toEqual(getWeeklyDates(MONDAY));

    await tapButton(page, 'My commute');
    await tapButton(page, 'Change days');
    await chooseDays(page.getByRole('dialog'), ['Tue']);
    await tapDialogButton(page, 'Save days');
    await expect.poll(() => listConfirmedDates(rider)).toEqual(getWeeklyDates('2027-03-02'));

    await tapButton(page, 'Stop');
    await tapDialogButton(page, 'Stop, and cancel those trips');
    await expect.poll(() => listConfirmedDates(rider)).toEqual([]);
  });

  test('2. a price rise pauses a kept seat until the rider accepts it', async ({
    server,
    rider,
    route,
    openApp,
  }) => {
    await reserveTrips(rider, route, { keep_seat: true });
    const page = await openApp(rider);

    await server.runAsOperator('update route set rate_cents_per_km = 30');
    await tapButton(page, 'View: Keep my seat is paused');
    await tapButton(page, 'Accept R$2.67 a trip');

    await expectText(page, 'Booking 8 weeks ahead');
  });

  test('3. being away cancels both directions, except what is past the cutoff', async ({
    server,
    rider,
    route,
    openApp,
  }) => {
    const week = { weekdays: [1, 2, 3], end_date: '2027-03-03' };
    await reserveTrips(rider, route, week);
    await reserveTrips(rider, await createReturnRoute(server), week);
    server.clock.set(toInstant('07:20'));
    const page = await openApp(rider);
    await openTab(page, 'My Trips');
    await tapButton(page, "I'm away");
    await page.getByLabel('Start date').fill(MONDAY);
    await page.getByLabel('End date').fill('2027-03-02');
    await expect(page.getByRole('group', { name: 'Too late to cancel' })).toContainText(
      /08:06.*Mon 1 Mar/,
    );

    await tapButton(page, 'Cancel 3 trips');

    await expectText(page, '3 trips cancelled');
    expect(await listConfirmedDates(rider)).toEqual([MONDAY, '2027-03-03', '2027-03-03']);
  });

  test('4. the waitlist gives a freed seat to the waiting rider', async ({
    server,
    rider,
    openApp,
  }) => {
    const route = await createRoute(server, { capacity: 1 });
    const [holder] = await fillSeats(server, route, 1);
    await bookTrip(rider, route);
    const page = await openApp(rider);
    await openFirstTicket(page);
    await tapButton(page, 'Join the waitlist at R$2.23');
    await expectText(page, 'You are number 1 on the waitlist');

    await holder.rider.call(cancelTrip, { params: holder.trip });

    await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  });

  test('5. a trip moves to another van in one step', async ({ server, rider, route, openApp }) => {
    await addDeparture(server, route, { time: '08:30' });
    await bookTrip(rider, route);
    const page = await openApp(rider);
    await openFirstTicket(page);

    await tapButton(page, 'Take another van');
    await tapButton(page, /^08:36/);
    await tapDialogButton(page, 'Take this van');

    await expectScreen(page, 'Ticket');
    await expect(page.getByRole('main')).toContainText(/Confirmed.*08:36/);
    expect(await rider.call(listUpcomingTrips)).toMatchObject([{ pickup_time: '08:36' }]);
  });

  test("5. a cancelled run's notice offers the nearest departures", async ({
    server,
    rider,
    route,
    openApp,
  }) => {
    await addDeparture(server, route, { time: '08:30' });
    const trip = await bookTrip(rider, route);
    const page = await openApp(rider);

    await server.runAsOperator(`update run set status = 'cancelled' where id = $1`, [trip.run_id]);
    await expectText(page, /Seats are free .* 08:36/);
    for (const name of ['View: Trip cancelled', 'Take another van', /^08:36/, 'Take this van'])
      await tapButton(page, name);

    await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  });

  test('6. the reminder and both van notices arrive once each', async ({
    server,
    rider,
    driver,
    route,
    openApp,
  }) => {
    const controls = createRunControls(server, driver, (await bookTrip(rider, route)).run_id);
    const page = await openApp(rider);
    await tapButton(page, /^Inbox/);

    server.clock.set(toInstant('06:45'));
    await server.jobs.run('send_timely_notices');
    server.clock.set(toInstant('08:12'));
    await controls.startRun();
    for (const km of [0, 0.4, 0.8, 1.2]) {
      await controls.sendFix(getPointAtKm(km));
      await server.jobs.run('send_timely_notices');
      server.clock.advance({ minutes: 1 });
    }

    await expect(getButton(page, /Your van/)).toHaveText([
      /about 5 minutes away/,
      /running late/,
      /Free cancellation closes at 07:06/,
    ]);
  });

  test('6. "I\'m not coming" reaches the driver, and Cancel stays disabled', async ({
    server,
    rider,
    driver,
    route,
    openApp,
  }) => {
    await bookTrip(rider, route);
    server.clock.set(toInstant('07:20'));
    const driverPage = await openApp(driver);
    await getTimetableRows(driverPage).first().click();
    const page = await openApp(rider);
    await openFirstTicket(page);

    await tapButton(page, "I'm not coming");

    await expectText(driverPage, 'Not coming');
    await expect(getButton(page, 'Cancel')).toBeDisabled();
  });

  test('6. reminders can be turned off', async ({ server, rider, openApp }) => {
    const page = await openApp(rider);
    await openTab(page, 'Profile');

    await page.getByRole('switch', { name: /Reminders/ }).click();

    await expect
      .poll(() => server.runAsOperator('select reminders_enabled from profile'))
      .toEqual([{ reminders_enabled: false }]);
  });

  test('7. Route Detail shows punctuality after ten finished runs', async ({
    server,
    rider,
    driver,
    route,
    openApp,
  }) => {
    for (const dayIndex of [0, 1, 2, 3, 4, 7, 8, 9, 10, 11]) {
      const date = addDays(MONDAY, dayIndex);
      const controls = createRunControls(server, driver, await getRunId(server, route, date));
      server.clock.set(toInstant(dayIndex < 2 ? '08:10' : '08:00', date));
      await controls.startRun();
      for (const km of [0, 1, 2, 3, 4]) {
        await controls.sendFix(getPointAtKm(km));
        server.clock.advance({ minutes: 2 });
      }
      await controls.finishRun();
    }
    await server.jobs.run('summarize_runs');
    const page = await openApp(rider);

    await searchJourney(page);
    await tapButton(page, 'Pickup at 08:06');

    await expectText(page, '8 of the last 10');
  });

  test('8. the calendar link lists trips until it is revoked', async ({
    rider,
    route,
    openApp,
    request,
  }) => {
    const trip = await bookTrip(rider, route);
    const page = await openApp(rider);
    await openTab(page, 'My Trips');
    await tapButton(page, 'My commute');
    await tapButton(page, 'Create a calendar link');
    const url = await page.getByText(/trips\.ics$/).innerText();
    expect(await (await request.get(url)).text()).toContain(`UID:${trip.id}`);

    await tapButton(page, 'Revoke the link');

    await expect(getButton(page, 'Create a calendar link')).toBeVisible();
    expect((await request.get(url)).status()).toBe(404);
  });

  test('8. the monthly statement downloads as CSV', async ({
    server,
    rider,
    driver,
    route,
    openApp,
  }) => {
    await driveTrip(server, driver, await bookTrip(rider, route));
    const page = await openApp(rider);
    await openTab(page, 'Receipts');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      tapButton(page, 'Statement for March 2027'),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^\uFEFFDate,.*\r\n2027-03-01,08:06,North Line,Praça São João,Tech Park,8\.90,2\.23/,
    );
  });
});
