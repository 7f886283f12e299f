import { CsvError, parse } from 'csv-parse/sync';
import { InputError } from './input-error';

/** Cell text by normalised column name. Empty cells are absent. */
export type CsvRecord = Partial<Record<string, string>>;

type CsvSource = { fileName: string; bytes: Uint8Array; requiredColumns: string[] };

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_BEFORE_HEADER = 20;

function normalizeColumnName(cell: string): string {
  return cell
    .replaceAll('"', '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function decodeUtf8({ fileName, bytes }: CsvSource): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(`${fileName}: the file is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
}

/** The header is the first line that contains every required column; title lines may precede it. */
function findHeader(text: string, { fileName, requiredColumns }: CsvSource) {
  let fewestMissing = requiredColumns;
  for (const [index, line] of text.split('\n', MAX_LINES_BEFORE_HEADER).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = line.split(delimiter).map(normalizeColumnName);
      const missing = requiredColumns.filter((column) => !columns.includes(column));
      if (missing.length === 0) return { lineNumber: index + 1, delimiter, columns };
      if (missing.length < fewestMissing.length) fewestMissing = missing;
    }
  }
  throw new InputError(`${fileName}: the header has no column named ${fewestMissing.join(', ')}.`);
}

/** Hides title lines, whose quotes may be unbalanced, from the parser and keeps line numbers. */
function clearLeadingLines(text: string, lineCount: number): string {
  const leadingText = text.split('\n', lineCount).join('\n');
  return '\n'.repeat(lineCount - 1) + text.slice(leadingText.length);
}

/** Calls `onRecord` for each non-empty data row of a CSV file, as any spreadsheet saves it. */
export function readCsv(
  source: CsvSource,
  onRecord: (record: CsvRecord, lineNumber: number) => void,
): void {
  const text = decodeUtf8(source).replace(/\r\n?/g, '\n');
  const { lineNumber: headerLineNumber, delimiter, columns } = findHeader(text, source);
  const duplicate = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (duplicate) {
    throw new InputError(`${source.fileName}: the header has two columns named ${duplicate}.`);
  }

  function handleRow(cells: string[], lineNumber: number) {
    if (cells.slice(columns.length).some(Boolean)) {
      throw new InputError(
        `${source.fileName}, line ${lineNumber}: ${cells.length} values for ${columns.length} ` +
          `columns. Put quotes around a value that contains "${delimiter}".`,
      );
    }
    const record: CsvRecord = {};
    for (const [index, column] of columns.entries()) {
      const value = cells[index]?.trim();
      if (value) record[column] = value;
    }
    onRecord(record, lineNumber);
  }

  try {
    parse(clearLeadingLines(text, headerLineNumber), {
      delimiter,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record: (cells: string[], { lines }) => {
        handleRow(cells, lines);
        return null; // Keeps the parser from accumulating rows.
      },
    });
  } catch (error) {
    if (error instanceof CsvError) throw new InputError(`${source.fileName}: ${error.message}`);
    throw error;
  }
}
