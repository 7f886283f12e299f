import { afterAll, beforeAll, test } from 'vitest';
import { createDriver, createRider } from '@shuttle/dev/testing/people';
import { bookTrip } from '@shuttle/dev/testing/rides';
import { createRoute, STOPS } from '@shuttle/dev/testing/routes';
import { MONDAY, startTestServer } from '@shuttle/dev/testing/test-server';
import { expectRefusal, requestRoute, TUESDAY } from './test-fixtures';

const SCHEDULE_ID = `ops.find_schedule('North Line', '08:00')`;
const RIDER_ID = `ops.find_person('ana@example.com')`;

function buildBookingInsert({
  date = TUESDAY,
  pickupRoute = 'North Line',
  dropoff = 'Tech Park',
  price = '98',
}) {
  return `insert into booking (run_id, rider_id, pickup_stop_id, dropoff_stop_id, km, price_cents)
    values (ops.find_run('North Line', '08:00', '${date}'), ${RIDER_ID},
      ops.find_stop('${pickupRoute}', 'Riverside Market'), ops.find_stop('North Line', '${dropoff}'), 3.9, ${price})`;
}

function buildExtraDateInsert(date) {
  return `insert into schedule_exception (schedule_id, date, is_running) values (${SCHEDULE_ID}, '${date}', true)`;
}

// A refused edit changes nothing, so these tests share one database.
let server;

beforeAll(async () => {
  server = await startTestServer();
  const rider = await createRider(server, { email: 'ana@example.com' });
  const driver = await createDriver(server, { email: 'davi@example.com' });
  await bookTrip(rider, await createRoute(server, { driverId: driver.id }));
  await createRoute(server, { name: 'South Line', time: '18:00' });
  await requestRoute(rider, STOPS[3], STOPS[0]);
  await server.runAsOperator(`
    select ops.close_dates('2027-03-10');
    update run set status = 'cancelled' where date = '2027-03-11'`);
});

afterAll(() => server.stop());

test.for([
  [`update route set name = ' '`, 'name is empty'],
  [`update route set rate_cents_per_km = -1`, 'The rate must be'],
  [`update route set time_zone = 'BRT'`, 'not a known time zone'],
  [`update route set shape = '[[1, 2], [3, 4]]'`, 'The shape is not'],
  [`update route set active = null`, 'route.active cannot be empty'],
  [`update route set id = gen_random_uuid()`, 'An id cannot be changed'],
  [`insert into route select * from route`, 'already has this id'],
  [`update stop set lat = 95`, 'not a point on the map'],
  [`update stop set lat = lng, lng = lat`, 'would move more than 5 km'],
  [`update stop set seq = 2 where seq = 3`, 'both have seq 2'],
  [`update stop set km_from_start = 1 where seq = 3`, 'has fewer kilometres'],
  [`update stop set offset_min = 1 where seq = 3`, 'has fewer minutes'],
  [`update stop set offset_min = null`, 'needs its kilometres and minutes'],
  [`update stop set route_id = ops.find_route('South Line')`, 'cannot move to another route'],
  [`insert into place (address) values ('City Hall')`, 'not a point on the map'],
  [`insert into schedule (depart_time) values ('09:00')`, 'schedule.route_id cannot be empty'],
  [
    `insert into schedule (route_id, depart_time) values (${SCHEDULE_ID}, '09:00')`,
    'There is no route with the id',
  ],
  [`update schedule set weekdays = '{0,1}'`, 'from 1 (Monday) to 7'],
  [`update schedule set depart_time = '07:45:30'`, 'whole minute'],
  [`update schedule set vehicle_capacity = 21`, 'between 1 and 20 seats'],
  [`update schedule set driver_id = ${RIDER_ID}`, 'not a driver'],
  [`insert into closed_date (date) values ('2027-03-10')`, 'already has this date'],
  [buildExtraDateInsert('2027-03-10'), 'is a closed date'],
  [buildExtraDateInsert('2027-03-11'), 'stays cancelled'],
  [
    `insert into run (schedule_id, date, departs_at) values (${SCHEDULE_ID}, '2027-03-06', now())`,
    'created from schedules',
  ],
  [`delete from run`, 'A run cannot be deleted'],
  [`update run set date = date + 1`, 'come from its schedule'],
  [`update run set seats_taken = 0`, 'counted from the bookings'],
  [`update run set started_at = now() where status = 'scheduled'`, 'recorded automatically'],
  [`update run set status = 'scheduled'`, 'is cancelled, so it cannot become scheduled'],
  [`update run set status = 'in_progress' where date = '${TUESDAY}'`, 'can start from 07:00'],
  [buildBookingInsert({ date: MONDAY }), 'already has a booking'],
  [buildBookingInsert({ date: '2027-03-11' }), 'has left or is cancelled'],
  [buildBookingInsert({ pickupRoute: 'South Line' }), "of this run's route"],
  [buildBookingInsert({ dropoff: 'Jardim Botânico' }), 'a later drop-off'],
  [buildBookingInsert({ price: 'null' }), 'needs its km and price_cents'],
  [`update booking set price_cents = 1`, 'price is fixed'],
  [`update booking set pickup_stop_id = dropoff_stop_id`, 'cannot be edited'],
  [`update booking set status = 'completed'`, 'cannot become completed'],
  [`update booking set cancelled_at = now()`, 'recorded as it is cancelled'],
  [`update booking set status = 'cancelled', cancel_reason = 'moved'`, 'has the reason "operator"'],
  [`delete from booking`, 'A booking cannot be deleted'],
  [`insert into profile (email) values ('ANA@example.com')`, 'already has this email'],
  [`update profile set email = 'ana'`, 'not an email address'],
  [`update profile set role = 'driver'`, 'has upcoming trips'],
  [`update profile set role = 'rider'`, 'still has runs to drive'],
  [`delete from profile where role = 'rider'`, 'upcoming trips'],
  [`update route_request set note = 'Edited'`, 'stays as its rider wrote it'],
  [`update route_request set status = 'opened'`, 'No departure serves this request'],
  [`delete from route_request`, 'Only riders make and withdraw'],
  [`update charge set status = 'succeeded'`, 'charge table cannot be edited'],
  [`delete from refund`, 'refund table cannot be edited'],
  [`update late_mark set is_accepted = true`, 'late_mark table cannot be edited'],
  [`insert into notice (body) values ('Hello')`, 'notice table cannot be edited'],
  [`update setting set currency = 'eur'`, 'The server sets the time zone and currency'],
  [`delete from setting`, 'exactly one row'],
  [`select ops.find_route('Nort Line')`, 'There is no route named "Nort Line"'],
  [`select ops.find_schedule('North Line', '08:30')`, 'There is no departure'],
  [`select ops.find_run('North Line', '08:00', '2027-03-06')`, 'no run on Sat 6 Mar'],
  [`select ops.find_date('Someday')`, 'is not a day'],
  [`select ops.open_route('East', 25, '[]')`, '2 to 300 stops'],
  [
    `select ops.open_route('East', 25, '[{"name": "A", "lat": 1, "lon": 1}, {}]')`,
    'Stop 1 of the list',
  ],
  [`select ops.open_route('East', 25, '[{"name": "A", "lat": "-30,1", "lng": 1}, {}]')`, '"-30,1"'],
  [`select ops.close_dates('2027-04-02', '2027-04-01')`, 'on or after the first'],
  [`select ops.close_dates('2026-12-25')`, 'has already passed'],
  [
    `select ops.assign_driver(${SCHEDULE_ID}, 'davi@example.com', null, '2027-09-01')`,
    'Runs exist only until',
  ],
  [
    `select ops.assign_driver(${SCHEDULE_ID}, 'davi@example.com', null, '2027-03-06')`,
    'no runs to drive',
  ],
  [`select ops.swap_van(${SCHEDULE_ID}, 14)`, 'There is no run with that id'],
  [`select ops.notify_route(ops.find_route('North Line'), ' ')`, 'message is empty'],
  [`select ops.write_off_charge(${RIDER_ID})`, 'There is no charge with that id'],
])('refuses a mistake with $1 and a hint', async ([statement, message]) => {
  await expectRefusal(server.runAsOperator(statement), message);
});
