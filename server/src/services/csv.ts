import { stringify } from 'csv-stringify/sync';

export function formatCsv(rows: object[], columns: string[], { hasHeader }: { hasHeader: boolean }): string {
  return stringify(rows, {
    columns,
    header: hasHeader,
    // Spreadsheets need the byte order mark to read UTF-8.
    bom: hasHeader,
    escape_formulas: true,
    cast: { boolean: String, date: (date) => date.toISOString() },
  });
}
