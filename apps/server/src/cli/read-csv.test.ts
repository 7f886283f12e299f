import { expect, test } from 'vitest';
import { readCsv } from './read-csv';

function readRows(content) {
  const rows = [];
  const source = {
    fileName: 'stops.csv',
    bytes: Buffer.from(content),
    requiredColumns: ['id', 'stop_name'],
  };
  readCsv(source, (record, lineNumber) => rows.push({ record, lineNumber }));
  return rows;
}

test.each([
  ['a byte-order mark and CRLF', '\uFEFFid,stop_name\r\n1,Praça\r\n'],
  ['semicolons', 'id;stop_name\n1;Praça'],
  ['tabs', 'id\tnote\tstop_name\n1\t\tPraça'],
  ['quoted and capitalised column names', '"ID","Stop Name"\n"1","Praça"'],
  ['a title above the header', 'Stops, "north" side\n\nid,stop_name\n1,Praça'],
  ['padding, empty rows and empty columns', 'id, stop_name,,\n,,,\n 1 , Praça ,,\n\n'],
])('reads a file with %s', (_, content) => {
  expect(readRows(content).map((row) => row.record)).toEqual([{ id: '1', stop_name: 'Praça' }]);
});

test('numbers lines as an editor does', () => {
  expect(readRows('Title\r\nid,stop_name\r\n\r\n1,Praça\r\n')[0].lineNumber).toBe(4);
});

test.each([
  ['a missing column', 'id,name\n1,Praça', 'no column named stop_name'],
  ['a duplicate column', 'id,stop_name,ID\n1,Praça,2', 'two columns named id'],
  ['too many values', 'id,stop_name\n1,Praça, north', 'line 2: 3 values for 2 columns'],
  ['an unclosed quote', 'id,stop_name\n1,"Praça', 'stops.csv: Quote Not Closed'],
  ['another encoding', Buffer.from('id,stop_name\n1,Praça', 'latin1'), 'not UTF-8'],
])('rejects a file with %s', (_, content, message) => {
  expect(() => readRows(content)).toThrow(message);
});
