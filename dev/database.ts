import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";
import { OperatorError } from "@isego/api";
import { postgresError } from "@isego/database";
import pg from "pg";

const DEFAULT_NAME = "isego";
const EXAMPLE = `postgres://user:password@localhost:5432/${DEFAULT_NAME}`;
const NO_SUCH_DATABASE = "3D000";

/** Where to look for PostgreSQL, in order. With no port given, pg takes PGPORT or 5432. */
function addresses(): string[] {
  const given = process.env.DATABASE_URL?.trim();
  if (given) {
    if (/^postgres(ql)?:\/\//.test(given) && URL.canParse(given)) return [given];
    throw new OperatorError(`DATABASE_URL is not a PostgreSQL address: set it like ${EXAMPLE}`);
  }
  const user = encodeURIComponent(userInfo().username);
  return [
    // Homebrew and Postgres.app trust the user who installed them.
    `postgres://${user}@127.0.0.1`,
    // Linux packages know the user only on their socket.
    `postgres://${user}@localhost?host=/var/run/postgresql`,
    // A container, as it is usually started for development.
    "postgres://postgres:postgres@127.0.0.1",
  ];
}

const nameIn = (url: string): string => decodeURIComponent(new URL(url).pathname.slice(1));

function withName(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A database can be made or dropped only from another one. */
const runBeside = (url: string, statement: string): Promise<void> =>
  run(withName(url, "postgres"), statement);

async function createIfMissing(url: string): Promise<void> {
  try {
    await run(url, "select");
  } catch (error) {
    if (postgresError(error)?.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(nameIn(url));
    await runBeside(url, `create database ${name} encoding 'UTF8' template template0`);
  }
}

const isUnanswered = (error: Error): boolean =>
  "syscall" in error || error instanceof AggregateError;

function explain(failures: Error[]): string {
  // PostgreSQL's own words are plainer than the driver's.
  const refusal = failures.find(postgresError) ?? failures.find((error) => !isUnanswered(error));
  return refusal
    ? `PostgreSQL did not let us in (${refusal.message}): set DATABASE_URL for a user who may create databases, like ${EXAMPLE}`
    : `No PostgreSQL server answers: start one, or set DATABASE_URL to its address, like ${EXAMPLE}`;
}

/** Finds PostgreSQL, creates the database if it is missing, and gives its address. */
export async function findOrCreateDatabase(name?: string): Promise<string> {
  const failures: Error[] = [];
  for (const address of addresses()) {
    const url = withName(address, name ?? (nameIn(address) || DEFAULT_NAME));
    try {
      await createIfMissing(url);
      return url;
    } catch (error) {
      failures.push(error as Error);
    }
  }
  throw new OperatorError(explain(failures));
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `isego_test_${randomUUID().slice(0, 8)}`;
  const url = await findOrCreateDatabase(name);
  return { url, drop: () => runBeside(url, `drop database ${name} with (force)`) };
}
