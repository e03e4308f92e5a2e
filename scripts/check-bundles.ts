// Exports the production bundles to a temporary directory, and checks which files they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\/|^\/(src|modules)\/.*\.test\.tsx?$/;
/** Its presence shows that the source maps name files in the form that the pattern expects. */
const DEVICE_SOURCE = '/src/device/create-device-services.ts';

function exportBundles(outputDirectory: string): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const flags = [...platformFlags, '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') flags.push('--no-bytecode');
  execFileSync('npx', ['expo', 'export', ...flags], { stdio: 'inherit' });
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assert.ok(sources.includes(DEVICE_SOURCE), `${sourceMapPath} does not list ${DEVICE_SOURCE}`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'export-'));
try {
  exportBundles(outputDirectory);
  const sourceMapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => path.join(outputDirectory, filePath));
  assert.equal(sourceMapPaths.length, PLATFORMS.length);
  sourceMapPaths.forEach(checkSourceMap);
  console.log('The production bundles contain no development or test code');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
