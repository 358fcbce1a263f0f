import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parse } from 'pg-connection-string';

// Where Debian's PostgreSQL, and then Homebrew's, keep their socket.
const SOCKET_FOLDER = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';

export const givenUrl = process.env.DATABASE_URL || 'postgres:///cordon_dev';

export const devDatabase = parse(givenUrl).database ?? 'cordon_dev';

/** The address of a database on the developer's PostgreSQL server, with psql's defaults. */
export function urlOf(database: string): string {
  const { host, user } = parse(givenUrl);
  const [address = '', query] = givenUrl.split('?');
  const options = new URLSearchParams(query);
  if (!host) {
    options.set('host', process.env.PGHOST ?? SOCKET_FOLDER);
  }
  if (!user) {
    options.set('user', process.env.PGUSER ?? userInfo().username);
  }
  return `${address.split('/', 3).join('/')}/${encodeURIComponent(database)}?${options}`;
}

export async function createDatabase(name: string, template?: string): Promise<string> {
  const source = template ? pg.escapeIdentifier(template) : `template0 encoding 'UTF8'`;
  await administer(`create database ${pg.escapeIdentifier(name)} template ${source}`);
  return urlOf(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(urlOf('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
