/** Writes server/openapi.yaml from the handlers, then the app's endpoints and text limits from it. */
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

import { collectTextLimits } from './textLimits';

const SCHEMA_FILE = 'server/openapi.yaml';
const ENDPOINTS_FILE = 'api/generated.ts';
const LIMITS_FILE = 'api/generatedLimits.ts';
const FILE_HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate\`. Do not edit.\n`;

async function writeSourceFile(filePath: string, source: string): Promise<void> {
  const options = { ...(await resolveConfig(filePath)), filepath: filePath };
  writeFileSync(filePath, await format(FILE_HEADER + source, options));
}

async function generateApi(): Promise<void> {
  const schema = execFileSync('go', ['-C', 'server', 'run', './cmd/highbeam', 'openapi'], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  writeFileSync(SCHEMA_FILE, schema);

  const endpoints = await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: '@/api/baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
    encodePathParams: true,
    useUnknown: true,
  });
  await writeSourceFile(ENDPOINTS_FILE, String(endpoints));

  const textLimits = JSON.stringify(collectTextLimits(parse(schema).components.schemas));
  await writeSourceFile(LIMITS_FILE, `export const textLimits = ${textLimits} as const;`);
}

void generateApi();
