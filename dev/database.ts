import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";

/** `DATABASE_URL`, or a database named isego on this machine, as the current user. */
export const devDatabaseUrl: string =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/isego`;

const nameIn = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

/** A database can be made or dropped only from another one. */
async function onServer(url: string, work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client({
    connectionString: withName(url, "postgres"),
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string): Promise<void> {
  return onServer(url, async (client) => {
    const found = await client.query("select from pg_database where datname = $1", [nameIn(url)]);
    if (found.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(nameIn(url))} encoding 'UTF8' template template0`,
      );
    }
  });
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const url = withName(devDatabaseUrl, `isego_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      onServer(url, (client) => client.query(`drop database ${nameIn(url)} with (force)`)),
  };
}
