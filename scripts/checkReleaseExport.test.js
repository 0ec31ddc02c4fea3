import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createDataDirectory } from '../tests/support/testServices';

/** Runs the script on a minimal export whose iOS bundle and font have the given properties. */
function checkExport({ source = '/src/App.jsx', byteCount = 1, fontName = 'Montserrat_700Bold' }) {
  const directory = createDataDirectory();
  const contentsByName = {
    'metadata.json': JSON.stringify({
      fileMetadata: { android: { bundle: 'android.hbc' }, ios: { bundle: 'ios.hbc' } },
    }),
    'assetmap.json': JSON.stringify({ hash: { type: 'ttf', name: fontName } }),
    'android.hbc': '',
    'android.hbc.map': JSON.stringify({ sources: ['/index.js', '/node_modules/a/dev/a.js'] }),
    'ios.hbc': new Uint8Array(byteCount),
    'ios.hbc.map': JSON.stringify({ sources: [source] }),
  };
  for (const [name, content] of Object.entries(contentsByName)) {
    fs.writeFileSync(path.join(directory, name), content);
  }
  const scriptPath = path.join(__dirname, 'checkReleaseExport.js');
  return spawnSync(process.execPath, [scriptPath, directory, directory], { encoding: 'utf8' });
}

test('passes release code at the size limit', () => {
  expect(checkExport({ byteCount: 6_500_000 }).status).toBe(0);
});

test.each([
  [{ source: '/dev/standIns/camera.jsx' }, 'contains /dev/standIns/camera.jsx'],
  [{ byteCount: 6_500_001 }, 'has 6500001 bytes'],
  [{ fontName: 'Montserrat_100Thin' }, 'Font Montserrat_100Thin'],
])('fails for %j', (properties, expectedMessage) => {
  expect(checkExport(properties)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});
