import sql, { empty, type Sql } from 'sql-template-tag';

/** An `and` that keeps the rows whose text holds the words, taken literally. */
export function andContains(text: Sql, words: string | undefined): Sql {
  if (!words) return empty;
  return sql`and (${text}) ilike ${`%${words.replace(/[\\%_]/g, '\\$&')}%`}`;
}
