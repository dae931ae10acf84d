import { groupBy } from '@tracker/core/values/lists';

// Android reads at most 2 MB a row, and a character takes up to three bytes.
const MOST_CHARACTERS = 400_000;

/**
 * JSON arrays: the field names once, then one row of values a record. Half the size of plain objects.
 * Records with other fields, such as a newer server's, go in chunks of their own.
 */
export function encodeChunks(records: Iterable<object>): string[] {
  return [...groupBy(records, (record) => JSON.stringify(Object.keys(record)))].flatMap(([names, alike]) => {
    const chunks: string[][] = [];
    let size = Infinity;
    for (const record of alike) {
      const row = JSON.stringify(Object.values(record));
      if (size + row.length > MOST_CHARACTERS) {
        chunks.push([names]);
        size = 0;
      }
      chunks[chunks.length - 1]?.push(row);
      size += row.length;
    }
    return chunks.map((rows) => `[${rows.join()}]`);
  });
}

export function decodeChunk(chunk: string): object[] {
  const [names, ...rows] = JSON.parse(chunk) as [string[], ...unknown[][]];
  return rows.map((values) => {
    const record: Record<string, unknown> = {};
    for (let index = 0; index < names.length; index++) record[names[index] as string] = values[index];
    return record;
  });
}
