import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';
import serveStatic from 'serve-static';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '../../../dev');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const getOutputDirectory = mode => path.join(DEV_DIRECTORY, 'dist', mode);

/** Exports the preview. `mode` 'development' keeps React's warnings; 'production' is for timing. */
export function buildPreview(mode) {
  console.error(`Building the ${mode} preview…`);
  const modeArguments = mode === 'development' ? ['--dev'] : [];
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      '--platform',
      'web',
      '--output-dir',
      getOutputDirectory(mode),
      // React Navigation's checks and the row counts of the benchmarks read component names.
      '--no-minify',
      ...modeArguments,
    ],
    {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Serves the output of buildPreview(mode) on an ephemeral loopback port. */
export async function servePreview(mode) {
  const serveFile = serveStatic(getOutputDirectory(mode));
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
