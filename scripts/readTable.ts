import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

export type TableRow<Schema extends v.GenericSchema> = v.InferOutput<Schema> & {
  /** `file:line`, for error messages. */
  source: string;
};

export const decimalColumn = v.pipe(v.string(), v.decimal(), v.transform(Number));
export const textColumn = v.pipe(
  v.string(),
  v.nonEmpty('the value is empty'),
  v.excludes('\uFFFD', 'the file is not encoded as UTF-8'),
  v.regex(/^\P{Cc}*$/u, 'the value contains a control character'),
);

function parseHeader(filePath: string, names: string[]): string[] {
  const columnNames = names.map((name) => name.toLowerCase());
  const duplicateName = columnNames.find(
    (name, index) => name !== '' && columnNames.indexOf(name) !== index,
  );
  if (duplicateName) throw new Error(`${filePath}:1: column "${duplicateName}" occurs twice`);
  return columnNames;
}

/**
 * Reads a comma-separated file with a header row and at least one data row. Throws an error that
 * names the file and line of a bad row.
 */
export function readTable<Schema extends v.GenericSchema<unknown, object>>(
  filePath: string,
  rowSchema: Schema,
): TableRow<Schema>[] {
  const rows = parse<TableRow<Schema>, Record<string, string>>(readFileSync(filePath), {
    columns: (names: string[]) => parseHeader(filePath, names),
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    skip_records_with_error: true,
    on_skip: (error) => {
      throw new Error(`${filePath}:${String(error?.lines)}: ${error?.message}`);
    },
    on_record: (record, { lines }) => {
      const source = `${filePath}:${lines}`;
      const result = v.safeParse(rowSchema, record);
      if (result.success) return { ...result.output, source };
      const [issue] = result.issues;
      const column = v.getDotPath(issue);
      throw new Error(
        issue.input === undefined
          ? `${filePath}:1: the comma-separated header has no column "${column}"`
          : `${source}: column "${column}": ${issue.message}`,
      );
    },
  });
  if (rows.length === 0) throw new Error(`${filePath}:1: the table has no data rows`);
  return rows;
}
