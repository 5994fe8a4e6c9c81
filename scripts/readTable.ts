import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

export type TableRow<Schema extends v.GenericSchema> = v.InferOutput<Schema> & {
  /** `file:line`, for error messages. */
  source: string;
};

export const decimalColumn = v.pipe(v.string(), v.decimal(), v.transform(Number));
export const textColumn = v.pipe(v.string(), v.nonEmpty());

/** Reads a CSV file with a header row. Throws an error that names the file and line of a bad row. */
export function readTable<Schema extends v.GenericSchema<unknown, object>>(
  filePath: string,
  rowSchema: Schema,
): TableRow<Schema>[] {
  return parse<TableRow<Schema>, Record<string, string>>(readFileSync(filePath), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_error: true,
    on_skip: (error) => {
      throw new Error(`${filePath}:${String(error?.lines)}: ${error?.message}`);
    },
    on_record: (record, { lines }) => {
      const source = `${filePath}:${lines}`;
      const result = v.safeParse(rowSchema, record);
      if (result.success) return { ...result.output, source };
      const [issue] = result.issues;
      throw new Error(`${source}: column "${v.getDotPath(issue)}": ${issue.message}`);
    },
  });
}
