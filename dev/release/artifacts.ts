import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_STRINGS = ['driver@example.com', '/dev/outbox', '/dev/sessions'];
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|node_modules\/react-native-web)\//;
const DEVELOPMENT_PACKAGE_PATTERN = /^highbeam\/server\/(dev|bench|internal\/apitest)\b|miniredis/;

function assertNoDevelopmentStrings(artifactPath: string): void {
  const content = readFileSync(artifactPath);
  const matches = DEVELOPMENT_STRINGS.filter((text) => content.includes(text));
  assert.deepEqual(matches, [], `${artifactPath} contains: ${matches.join(', ')}`);
}

function assertNoDevelopmentImports(imports: string[], entry: string, pattern: RegExp): void {
  assert.ok(imports.includes(entry), `the import list lacks the entry point ${entry}`);
  const matches = imports.filter((importPath) => pattern.test(importPath));
  assert.deepEqual(matches, [], `${entry} imports development code: ${matches.join(', ')}`);
}

/** Exports the iOS and Android bundles, and checks their strings and their source maps. */
export function checkAppBundles(outputDirectory: string): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ...['--source-maps', '--output-dir', outputDirectory],
  ];
  execFileSync('expo', ['export', ...exportArguments], { stdio: 'inherit' });

  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    assertNoDevelopmentImports(sources, '/index.ts', DEVELOPMENT_MODULE_PATTERN);
    assertNoDevelopmentStrings(bundlePath);
  }
}

/** Builds the production binary, and checks its strings and its packages. */
export function checkServerBinary(outputDirectory: string): void {
  const entry = 'highbeam/server/cmd/highbeam';
  const binaryPath = path.join(outputDirectory, 'highbeam');
  execFileSync('go', ['-C', 'server', 'build', '-o', binaryPath, entry], { stdio: 'inherit' });
  const packages = execFileSync('go', ['-C', 'server', 'list', '-deps', entry]).toString();
  assertNoDevelopmentImports(packages.split('\n'), entry, DEVELOPMENT_PACKAGE_PATTERN);
  assertNoDevelopmentStrings(binaryPath);
}
