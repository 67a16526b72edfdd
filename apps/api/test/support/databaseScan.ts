import type { ServerInstance } from '../../../../dev/api/temporaryServer';

/** Returns the name of each table, in any schema, that has a row whose JSON form matches the regular expression. */
export async function listMatchingTables({ context }: ServerInstance, pattern: string) {
  const { rows: tables } = await context.pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name
     FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')
     ORDER BY name`,
  );

  const matchingTables: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await context.pool.query(
      `SELECT FROM ${name} AS scanned_row WHERE to_jsonb(scanned_row)::text ~* $1`,
      [pattern],
    );
    if (rowCount) matchingTables.push(name);
  }
  return matchingTables;
}
