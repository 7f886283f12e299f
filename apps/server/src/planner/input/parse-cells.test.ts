import { expect, test } from 'vitest';
import { parseDegrees } from '../../cli/parse-degrees';
import { parseTimeOfDay, parseWeekdays } from './parse-cells';

test.each(['-30.05', '-30,05', '−30.05', '-30.05°', '-3.005E+01'])('parses degrees %s', (text) => {
  expect(parseDegrees(text, 90)).toBe(-30.05);
});

test.each(['91', '-3.005.123', '30.05 S', '0x10', '#N/A'])('rejects degrees %s', (text) => {
  expect(parseDegrees(text, 90)).toBeUndefined();
});

test.each([
  ['8:15', 495],
  ['08:15:00', 495],
  ['8:15 AM', 495],
  ['8h15', 495],
  ['8h', 480],
  ['8:15:00 p.m.', 1215],
  ['12:05 AM', 5],
  ['12 PM', 720],
])('parses time %s', (text, expected) => {
  expect(parseTimeOfDay(text)).toBe(expected);
});

test.each(['24:00', '8:60', '13:00 PM', '8', '8.25', '0.34375'])('rejects time %s', (text) => {
  expect(parseTimeOfDay(text)).toBeUndefined();
});

test.each([
  ['Mon-Fri', [1, 2, 3, 4, 5]],
  ['Monday to Wednesday', [1, 2, 3]],
  ['thurs, Tues', [2, 4]],
  ['1;3;5', [1, 3, 5]],
  ['Sat – Mon', [1, 6, 7]],
  ['weekends and Wed', [3, 6, 7]],
])('parses weekdays %s', (text, expected) => {
  expect(parseWeekdays(text)).toEqual(expected);
});

test.each(['T', '0', '8', 'Mon-', 'Mon-Wed-Fri', 'Mon, holidays', ','])(
  'rejects weekdays %s',
  (text) => {
    expect(parseWeekdays(text)).toBeUndefined();
  },
);
