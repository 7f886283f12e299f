import { expect, test } from 'vitest';
import { buildTables, readTables } from '../testing/sample-feed';

const TABLES = buildTables(['A 11:50, B 12:05, C 13:20']);

function readEditedTable(name, search, replacement) {
  return readTables({ ...TABLES, [name]: TABLES[name].replaceAll(search, replacement) });
}

test.each([
  ['stop_times', ',B,', ',X,', 'line 3: stop_id is "X". Expected an id from stops.txt.'],
  ['stop_times', '12:05', '12:65', 'line 3: arrival_time is "12:65:00"'],
  ['stop_times', '12:05', '11:45', 'line 3: trip "T1" goes back in time at "Birch".'],
  ['stop_times', '13:20:00', '', 'line 4: trip "T1" needs a time at its first and last stops.'],
  ['stop_times', 'C,3', 'C,2', 'line 4: trip "T1" has stop_sequence 2 twice.'],
  ['stops', '-30.1,', '-130.1,', 'line 2: stop_lat is "-130.1"'],
  ['stops', 'B,Birch', 'A,Birch', 'line 3: stop_id "A" is already used'],
  ['trips', 'weekday', 'summer', 'line 2: service_id is "summer"'],
  ['calendar', '20270101', '20270230', 'line 2: start_date is "20270230"'],
  ['calendar', '20270101', '01/02/2027', 'line 2: start_date is "01/02/2027"'],
  ['agency', 'Sao_Paulo', 'Nowhere', 'line 2: agency_timezone is "America/Nowhere"'],
])('locates the error in %s when "%s" becomes "%s"', (name, search, replacement, expected) => {
  expect(() => readEditedTable(name, search, replacement)).toThrow(`${name}.txt, ${expected}`);
});

test('rejects frequencies that expand to too many trips', () => {
  const frequencies =
    'trip_id,start_time,end_time,headway_secs' + '\nT1,0:00:00,999:00:00,60'.repeat(4);

  expect(() => readTables({ ...TABLES, frequencies })).toThrow(
    'frequencies.txt, line 5: the file exceeds the limit of 200000 trips.',
  );
});

test('names a missing file', () => {
  expect(() => readTables({ ...TABLES, stops: undefined })).toThrow('The zip has no stops.txt.');
});

test.each([
  ['stop_times', '13:20:00', '13:20'],
  ['stop_times', '13:20:00', '1:20:00 PM'],
  ['stop_times', '12:05:00', '12:05 PM'],
  ['stop_times', 'C,3', 'C,3.0'],
  ['calendar', '20271231', '2027-12-31'],
  ['calendar', '20271231', '2.0271231E+07'],
])('reads %s alike when a spreadsheet saves "%s" as "%s"', (name, search, replacement) => {
  expect(readEditedTable(name, search, replacement)).toEqual(readTables(TABLES));
});

test('reads stops saved with semicolons and decimal commas', () => {
  const stops = TABLES.stops.replaceAll(',', ';').replaceAll('.', ',');

  expect(readTables({ ...TABLES, stops })).toEqual(readTables(TABLES));
});
