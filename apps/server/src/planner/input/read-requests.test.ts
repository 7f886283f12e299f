import { expect, test } from 'vitest';
import { parseRequests } from './read-requests';

const HEADER = 'id,origin_lat,origin_lng,dest_lat,dest_lng,arrive_by,weekdays,rider_id';
const JOURNEY = '48.1,11.5,48.2,11.6,08:30';

function parseRows(rows) {
  return parseRequests('staff.csv', Buffer.from([HEADER, ...rows].join('\n')));
}

test('reads a file with semicolons and decimal commas', () => {
  const text = `${HEADER.replaceAll(',', ';')}\n7;48,1;11,5;48,2;11,6;8h30;Tue,Thu;ana`;
  expect(parseRequests('staff.csv', Buffer.from(text))).toMatchObject([
    {
      id: '7',
      origin: { lat: 48.1, lng: 11.5 },
      destination: { lat: 48.2, lng: 11.6 },
      arriveByMinutes: 510,
      weekdays: [2, 4],
    },
  ]);
});

test('defaults to Monday to Friday', () => {
  expect(parseRows([`1,${JOURNEY}`])[0].weekdays).toEqual([1, 2, 3, 4, 5]);
});

test('treats a row without rider_id as a rider of its own', () => {
  const requests = parseRows([`1,${JOURNEY}`, `2,${JOURNEY}`, `3,${JOURNEY},,1`]);
  expect(new Set(requests.map((request) => request.riderId)).size).toBe(3);
});

test('names the line, column and value of a bad cell', () => {
  expect(() => parseRows([`1,${JOURNEY}`, '2,48.1,11.5,148.2,11.6,08:30'])).toThrow(
    'staff.csv, line 3: dest_lat is "148.2". Expected a latitude',
  );
});

test('names an empty required cell', () => {
  expect(() => parseRows(['1,48.1,11.5,48.2,11.6,'])).toThrow('line 2: arrive_by is empty');
});

test('reads an exactly duplicated row once', () => {
  expect(parseRows([`1,${JOURNEY}`, `1,${JOURNEY}`])).toHaveLength(1);
});

test('rejects one id for two different requests', () => {
  expect(() => parseRows([`1,${JOURNEY}`, `1,${JOURNEY},Sat`])).toThrow(
    'line 3: id "1" is also on line 2',
  );
});

test('rejects a file with no requests', () => {
  expect(() => parseRows([])).toThrow('no requests below the header');
});

test('rejects more than 50,000 requests', () => {
  const rows = Array.from({ length: 50_001 }, (_, index) => `${index},${JOURNEY}`);
  expect(() => parseRows(rows)).toThrow('more than 50000 requests');
});

test('rejects more than 100 requests by one rider', () => {
  const rows = Array.from({ length: 101 }, (_, index) => `${index},${JOURNEY},,ana`);
  expect(() => parseRows(rows)).toThrow('line 102: rider_id "ana" has more than 100');
});
