import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildPreview } from './support/previewServer.js';

const { values: options, positionals: filters } = parseArgs({
  options: { 'skip-build': { type: 'boolean' } },
  allowPositionals: true,
});

const testPaths = fs
  .readdirSync(import.meta.dirname)
  .filter(name => name.endsWith('.test.js'))
  .filter(name => filters.length === 0 || filters.some(filter => name.includes(filter)))
  .map(name => path.join(import.meta.dirname, name));
if (testPaths.length === 0) {
  throw new Error(`No test file matches filters ${filters}`);
}

if (!options['skip-build']) {
  buildPreview('development');
}
const testArguments = ['--test', '--test-concurrency=1', '--test-reporter=spec', ...testPaths];
process.exitCode = spawnSync(process.execPath, testArguments, { stdio: 'inherit' }).status ?? 1;
