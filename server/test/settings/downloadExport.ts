import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';

export async function downloadExport(member) {
  const { body } = await member.api.get('/me/export').responseType('blob').expect(200);
  const entries = unzipSync(body);
  const csvNames = Object.keys(entries).filter((name) => name.endsWith('.csv'));
  return {
    entries,
    allText: csvNames.map((name) => strFromU8(entries[name])).join('\n'),
    readRows: (tableName) => parse(strFromU8(entries[`${tableName}.csv`]), { columns: true, bom: true }),
  };
}
