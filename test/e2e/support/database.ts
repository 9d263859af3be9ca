import { execFileSync } from 'node:child_process';

import { getStack } from './stack';

type SqlVariables = Record<string, string | number>;

/** Returns DATABASE_URL (by default the local socket) with its database name replaced. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function runPsql(databaseUrl: string, statement: string, variables: SqlVariables): string {
  const variableArguments = Object.entries({ ...variables, ON_ERROR_STOP: 1 }).map(
    ([name, value]) => `--set=${name}=${value}`,
  );
  return execFileSync(
    'psql',
    ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align', ...variableArguments, databaseUrl],
    { input: statement, encoding: 'utf8', stdio: 'pipe' },
  ).trim();
}

export function dropDatabase(databaseName: string): void {
  runPsql(getDatabaseUrl('postgres'), 'DROP DATABASE IF EXISTS :"databaseName" WITH (FORCE)', {
    databaseName,
  });
}

/**
 * Runs statement on the test database and returns its rows, one a line, with columns joined by |.
 * Write :'name' in statement for the quoted value of variables.name.
 */
export function runSql(statement: string, variables: SqlVariables = {}): string {
  return runPsql(getStack().databaseUrl, statement, variables);
}
