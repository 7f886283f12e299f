import { addDays } from '@shuttle/domain/calendar-date';
import { describe, expect, test } from 'vitest';
import { buildTables, readTables } from '../testing/sample-feed';
import { buildTimetable } from './build-timetable';

const MONDAY = '2027-03-01';
const TRIP = 'A 8:00, C 8:20';

function buildSample(trips, overrides = {}, selection = {}) {
  const feed = readTables(buildTables(trips, overrides));
  return buildTimetable(feed, { asOf: MONDAY, today: MONDAY, lineIds: [], ...selection });
}

function getStopColumn({ departures }, column) {
  return departures[0].pattern.stops.map((stop) => stop[column]);
}

function getCalendar({ departures: [{ calendar }] }) {
  return { weekdays: calendar.weekdays, exceptions: Object.fromEntries(calendar.exceptions) };
}

function buildCalendarDates(dates, exceptionType) {
  const rows = dates.map((date) => `weekday,${date.replaceAll('-', '')},${exceptionType}`);
  return ['service_id,date,exception_type', ...rows].join('\n');
}

function listWeeklyDates(firstDate, count) {
  return Array.from({ length: count }, (_, week) => addDays(firstDate, week * 7));
}

describe('patterns', () => {
  test('shares a pattern only between trips with the same stops and running times', () => {
    const { departures } = buildSample([
      TRIP,
      'A 9:00, C 9:20',
      'A 10:00, C 10:25',
      'A 11:00, D 11:20',
    ]);

    expect(departures.map(({ pattern }) => pattern === departures[0].pattern)).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });

  test('fills blank times by distance', () => {
    expect(getStopColumn(buildSample(['A 8:00, B, C, D 8:30']), 'offset_min')).toEqual([
      0, 5, 20, 30,
    ]);
  });

  test('measures a loop from stop to stop when there is no shape', () => {
    expect(getStopColumn(buildSample(['A 8:00, C, B, A 8:40']), 'km_from_start')).toEqual([
      0, 4, 7, 8,
    ]);
  });

  test('measures along the shape', () => {
    // Two 2.5 km legs, through a point 1.5 km east of the midpoint.
    const shapes = `shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence
      detour,-30.064027,-51.2,10
      detour,-30.1,-51.2,1
      detour,-30.082014,-51.18441,2`;

    const timetable = buildSample([{ stops: TRIP, shape: 'detour' }], { shapes });

    expect(getStopColumn(timetable, 'km_from_start')).toEqual([0, 5]);
  });

  test('marks no-pickup and no-drop-off stops', () => {
    const stop_times = `trip_id,departure_time,stop_id,stop_sequence,pickup_type,drop_off_type
      T1,8:00:00,A,1,2,1
      T1,8:05:00,B,2,,1
      T1,8:20:00,C,3,1,3`;

    const timetable = buildSample([TRIP], { stop_times });

    expect(getStopColumn(timetable, 'pickup_allowed')).toEqual([true, true, false]);
    expect(getStopColumn(timetable, 'dropoff_allowed')).toEqual([false, false, true]);
  });

  test('reads 00:10 after 23:50 as the next day', () => {
    expect(getStopColumn(buildSample(['A 23:50, C 0:10']), 'offset_min')).toEqual([0, 20]);
  });
});

describe('departures', () => {
  test('expands a frequency up to, but not including, its end', () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nT1,6:00:00,7:00:00,1200';

    const { departures } = buildSample([TRIP], { frequencies });

    expect(departures.map(({ minuteOfDay }) => minuteOfDay)).toEqual([360, 380, 400]);
  });

  test('moves a departure past 24:00, and its exceptions, to the next day', () => {
    const timetable = buildSample(['A 24:10, C 24:30'], {
      calendar_dates: buildCalendarDates(['2027-03-05'], 2),
    });

    expect(timetable.departures[0].minuteOfDay).toBe(10);
    expect(getCalendar(timetable)).toEqual({
      weekdays: [2, 3, 4, 5, 6],
      exceptions: { '2027-03-06': false },
    });
  });

  test('merges services that share a pattern and time', () => {
    const { departures } = buildSample([TRIP, { stops: TRIP, service: 'weekend' }]);

    expect(departures).toMatchObject([{ calendar: { weekdays: [1, 2, 3, 4, 5, 6, 7] } }]);
  });

  test.each([
    [TRIP, 'another trip has the same stops, times and days'],
    ['A 9:00', 'fewer than 2 stops'],
    ['A 9:00, C 33:00', 'the running time is 24 hours or more'],
  ])('omits a second trip "%s": %s', (stops, reason) => {
    expect(buildSample([TRIP, stops]).omissions).toContainEqual({ kind: 'trip', id: 'T2', reason });
  });

  test('rejects more than 20,000 departures', () => {
    const trips = Array.from({ length: 14 }, (_, index) => `A 8:00, C 8:${20 + index}`);
    const rows = trips.map((_, index) => `T${index + 1},0:00:00,24:00:00,60`);
    const frequencies = ['trip_id,start_time,end_time,headway_secs', ...rows].join('\n');

    expect(() => buildSample(trips, { frequencies })).toThrow('limit of 20000 departures');
  });

  test('lists the route ids when the selected one is unknown', () => {
    expect(() => buildSample([TRIP], {}, { lineIds: ['X'] })).toThrow('Its ids include: N, S.');
  });
});

describe('calendars', () => {
  test('takes the service of an expired feed as open-ended', () => {
    expect(getCalendar(buildSample([TRIP], {}, { today: '2030-01-01' }))).toEqual({
      weekdays: [1, 2, 3, 4, 5],
      exceptions: {},
    });
  });

  test('reports exceptions under a misspelt service_id', () => {
    const calendar_dates = 'service_id,date,exception_type\nWeekday,20270302,2';

    expect(buildSample([TRIP], { calendar_dates }).omissions).toContainEqual({
      kind: 'service',
      id: 'Weekday',
      reason: 'not used by any trip',
    });
  });

  test('includes the end date of a service', () => {
    expect(buildSample([TRIP], {}, { asOf: '2027-12-31' }).departures).toHaveLength(1);
  });

  test('gives the dates of the service when none is in force', () => {
    expect(() => buildSample([TRIP], {}, { asOf: '2028-01-01' })).toThrow(
      '2027-01-01 to 2027-12-31',
    );
  });

  test('drops a flagged weekday that exceptions remove every week', () => {
    const calendar_dates = buildCalendarDates(listWeeklyDates('2027-01-04', 52), 2);

    expect(getCalendar(buildSample([TRIP], { calendar_dates }))).toEqual({
      weekdays: [2, 3, 4, 5],
      exceptions: {},
    });
  });

  test('derives weekdays and holidays from calendar_dates.txt alone', () => {
    const mondays = listWeeklyDates(MONDAY, 8).filter((date) => date !== '2027-03-08');

    const timetable = buildSample([TRIP], {
      calendar: undefined,
      calendar_dates: buildCalendarDates(mondays, 1),
    });

    expect(getCalendar(timetable)).toEqual({ weekdays: [1], exceptions: { '2027-03-08': false } });
  });

  test('does not repeat single listed dates', () => {
    const calendar_dates = buildCalendarDates([MONDAY, '2027-03-03'], 1);

    expect(getCalendar(buildSample([TRIP], { calendar: undefined, calendar_dates }))).toEqual({
      weekdays: [],
      exceptions: { [MONDAY]: true, '2027-03-03': true },
    });
  });
});
