import type { Bucket } from '@tracker/core/shelf';

// Android reads at most 2 MB a row, and a character takes up to three bytes.
const MOST_CHARACTERS = 400_000;

/** JSON arrays: the field names once, then one row of values a record. Half the size of plain objects. */
export function encodeChunks(records: Iterable<object>): string[] {
  const chunks: string[] = [];
  let fields: string[] | undefined;
  let lines: string[] = [];
  let size = 0;
  const flush = (): void => {
    if (lines.length > 0) chunks.push(`[${JSON.stringify(fields)},${lines.join(',')}]`);
    lines = [];
    size = 0;
  };
  for (const record of records) {
    fields ??= Object.keys(record);
    const line = JSON.stringify(fields.map((field) => (record as Record<string, unknown>)[field]));
    if (size + line.length > MOST_CHARACTERS) flush();
    lines.push(line);
    size += line.length;
  }
  flush();
  return chunks;
}

export function decodeChunks<T extends { id: string }>(chunks: readonly string[]): Bucket<T> {
  const records = new Map<string, T>();
  for (const chunk of chunks) {
    const rows = JSON.parse(chunk) as unknown[][];
    const fields = rows[0] as string[];
    // Copies of one blank share its layout, which engines keep small and quick.
    const blank = JSON.parse(`{${fields.map((field) => `"${field}":null`).join()}}`) as Record<
      string,
      unknown
    >;
    for (let row = 1; row < rows.length; row++) {
      const values = rows[row] as unknown[];
      const record = { ...blank };
      for (let index = 0; index < fields.length; index++) record[fields[index] as string] = values[index];
      records.set(record.id as string, record as T);
    }
  }
  return records;
}
