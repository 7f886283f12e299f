import { isDeepStrictEqual } from 'node:util';
import { InputError } from '../../cli/input-error';
import { readCsv, type CsvRecord } from '../../cli/read-csv';
import { MAX_ROWS_PER_FILE } from '../limits';
import { ID, type CellFormat } from './cell-formats';
import type { FeedFiles, TableName } from './read-archive';

const MAX_QUOTED_LENGTH = 60;

export function createRowError(fileName: string, lineNumber: number, cause: string): InputError {
  return new InputError(`${fileName}, line ${lineNumber}: ${cause}`);
}

export class Row {
  constructor(
    private readonly record: CsvRecord,
    private readonly fileName: string,
    readonly lineNumber: number,
  ) {}

  createError(cause: string): InputError {
    return createRowError(this.fileName, this.lineNumber, cause);
  }

  hasValue(column: string): boolean {
    return this.record[column] !== undefined;
  }

  readRequired<Value>(column: string, { parse, expected }: CellFormat<Value>): Value {
    const text = this.record[column];
    const value = text === undefined ? undefined : parse(text);
    if (value !== undefined) return value;
    const actual = text === undefined ? 'empty' : JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
    throw this.createError(`${column} is ${actual}. Expected ${expected}.`);
  }

  readOptional<Value>(column: string, format: CellFormat<Value>): Value | undefined {
    return this.hasValue(column) ? this.readRequired(column, format) : undefined;
  }
}

type Table = { name: TableName; requiredColumns: [string, ...string[]]; isOptional?: boolean };

export function readTable(
  files: FeedFiles,
  { name, requiredColumns, isOptional }: Table,
  onRow: (row: Row) => void,
): void {
  const file = files.get(name);
  let rowCount = 0;
  if (file?.bytes.length) {
    readCsv({ ...file, requiredColumns }, (record, lineNumber) => {
      const row = new Row(record, file.fileName, lineNumber);
      if (++rowCount > MAX_ROWS_PER_FILE) {
        throw row.createError(`the file exceeds the limit of ${MAX_ROWS_PER_FILE} rows.`);
      }
      onRow(row);
    });
  }
  if (rowCount === 0 && !isOptional) {
    throw new InputError(file ? `${file.fileName} has no rows.` : `The zip has no ${name}.txt.`);
  }
}

/** Indexes a table by its first required column. An id may repeat only with the same values. */
export function readTableById<Value>(
  files: FeedFiles,
  table: Table,
  parseRow: (row: Row, id: string) => Value,
): Map<string, Value> {
  const [idColumn] = table.requiredColumns;
  const valuesById = new Map<string, Value>();
  readTable(files, table, (row) => {
    const id = row.readRequired(idColumn, ID);
    const value = parseRow(row, id);
    if (valuesById.has(id) && !isDeepStrictEqual(valuesById.get(id), value)) {
      throw row.createError(`${idColumn} "${id}" is already used by a different row.`);
    }
    valuesById.set(id, value);
  });
  return valuesById;
}
