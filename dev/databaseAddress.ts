const DEFAULT_DATABASE_URL =
  "postgres://postgres:postgres@127.0.0.1:5432/postgres";

/** The PostgreSQL server on which dev and test databases are created. */
export const DATABASE_SERVER_URL =
  process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

/** The URL of `databaseName` on that server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}
