import { and, type Column, type SQL, sql } from 'drizzle-orm';

/**
 * Removes the accents and apostrophes of `text`, and converts it to lower case. The ICU collation makes the
 * result independent of the database's locale. A change needs a migration, since `users.searchText` stores it.
 */
export function toSearchText(text: SQL): SQL {
  const withoutAccents = sql`regexp_replace(normalize(${text}, nfd), '[\\u0300-\\u036f\\u0027\\u2019]', '', 'g')`;
  return sql`lower(${withoutAccents} collate "und-x-icu") collate "default"`;
}

/** Matches a `toSearchText` value that contains every word of `search`, in any order. */
export function containsEveryTerm(searchText: Column, search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  const patterns = search.split(/\s+/).map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
  return and(...patterns.map((pattern) => sql`${searchText} like ${toSearchText(sql`${pattern}`)}`));
}
