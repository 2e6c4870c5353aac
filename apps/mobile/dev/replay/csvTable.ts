/** Reads a table as spreadsheets save it: any common delimiter, line ending, header spelling or title rows. */
import Papa from 'papaparse';

import { InputError } from './inputError';

export const TIME_COLUMN = 't_ms';
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 100;

interface CsvTable {
  /** The known columns that the file has, in their canonical spelling. */
  columnNames: string[];
  unknownColumnNames: string[];
  /** `getCell` returns '' for an absent column. An `InputError` from `parseRow` gains the line number. */
  mapRows: <Row>(parseRow: (getCell: (columnName: string) => string) => Row) => Row[];
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function findHeader(lines: string[]): { lineIndex: number; delimiter: string; cells: string[] } {
  for (const [lineIndex, line] of lines.slice(0, MAX_TITLE_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      if (cells.map(normalizeName).includes(normalizeName(TIME_COLUMN))) {
        return { lineIndex, delimiter, cells };
      }
    }
  }
  throw new InputError(`no header row has a ${TIME_COLUMN} column; expected CSV text in UTF-8`);
}

export function parseCsvTable(text: string, knownColumnNames: string[]): CsvTable {
  if (text.trim() === '') throw new InputError('the file is empty');
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines);
  const columnIndexes = new Map<string, number>();
  const unknownColumnNames: string[] = [];

  for (const [columnIndex, cell] of header.cells.entries()) {
    const columnName = knownColumnNames.find((name) => normalizeName(name) === normalizeName(cell));
    if (columnName === undefined) unknownColumnNames.push(cell.trim());
    else if (columnIndexes.has(columnName)) throw new InputError(`the header has two ${columnName} columns`);
    else columnIndexes.set(columnName, columnIndex);
  }

  function checkRow({ data: cells, errors: [parseError] }: Papa.ParseStepResult<string[]>): void {
    if (parseError !== undefined) throw new InputError(parseError.message);
    if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
      throw new InputError(`the row has ${cells.length} cells, but the header has ${header.cells.length}`);
    }
  }

  function mapRows<Row>(parseRow: (getCell: (columnName: string) => string) => Row): Row[] {
    const rows: Row[] = [];
    let lineNumber = header.lineIndex + 1;
    try {
      Papa.parse<string[]>(lines.slice(lineNumber).join('\n'), {
        delimiter: header.delimiter,
        transform: (cell) => cell.trim(),
        step(result) {
          lineNumber += 1;
          checkRow(result);
          if (result.data.every((cell) => cell === '')) return;
          rows.push(parseRow((columnName) => result.data[columnIndexes.get(columnName) ?? -1] ?? ''));
        },
      });
    } catch (error) {
      throw error instanceof InputError ? new InputError(`line ${lineNumber}: ${error.message}`) : error;
    }
    if (rows.length === 0) throw new InputError('the file has a header but no data rows');
    return rows;
  }

  return {
    columnNames: [...columnIndexes.keys()],
    unknownColumnNames: unknownColumnNames.filter((name) => name !== ''),
    mapRows,
  };
}
