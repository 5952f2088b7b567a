import { foldForSearch } from '@resource-booking/domain/search-fold';
import { openPool } from './pool';

const NAME_COLUMNS = { organisations: 'name', profiles: 'display_name' };

/** SQL cannot fold as the search does, so a migration empties the search names, and this fills them. */
export async function fillSearchNames(databaseUrl: string): Promise<void> {
  const pool = openPool(databaseUrl, { max: 1 });
  try {
    for (const [table, column] of Object.entries(NAME_COLUMNS)) {
      const { rows } = await pool.query<{ id: string; name: string }>(
        `SELECT id, ${column} AS name FROM ${table} WHERE search_name = ''`,
      );
      await pool.query(
        `UPDATE ${table} stored SET search_name = folded.name FROM unnest($1::uuid[], $2::text[]) AS folded (id, name)
          WHERE stored.id = folded.id AND search_name = ''`,
        [rows.map(({ id }) => id), rows.map(({ name }) => foldForSearch(name))],
      );
    }
  } finally {
    await pool.end();
  }
}
