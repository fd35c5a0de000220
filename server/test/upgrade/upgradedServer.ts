import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { createDatabaseIfMissing } from '../../dev/databases.js';
import { users } from '../../src/db/schema/accounts.js';
import { startTestServer } from '../support/testServer.js';

/** `pg_dump` of the demo seed, without the USDA foods, as commit c334b8e wrote it on 2027-01-10. */
const VERSION_1_DUMP = gunzipSync(readFileSync(new URL('version1.sql.gz', import.meta.url))).toString();

/**
 * Restores the version 1 database and starts a server, which migrates it.
 * `beforeMigration` receives a `pg.Client` on the version 1 schema, to read or add rows.
 */
export async function startUpgradedServer(beforeMigration?: (client: pg.Client) => Promise<unknown>) {
  const server = await startTestServer(async (databaseUrl) => {
    await createDatabaseIfMissing(databaseUrl);
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(`${VERSION_1_DUMP}; reset search_path`);
    await beforeMigration?.(client);
    await client.end();
  });

  /** `firstName` is a test login, such as `maya`. */
  async function signInDemoUser(firstName: string) {
    const [user] = await server.db
      .select()
      .from(users)
      .where(eq(users.email, `${firstName}@example.com`));
    return { ...(await server.signInUser(user)), path: `/members/${user.id}` };
  }

  return { ...server, signInDemoUser };
}
