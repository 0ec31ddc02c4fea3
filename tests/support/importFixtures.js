import fs from 'node:fs';
import path from 'node:path';

/** Returns the bytes of a file in tests/fixtures/import. */
export function readImportFixture(fileName) {
  return new Uint8Array(fs.readFileSync(path.join(__dirname, '../fixtures/import', fileName)));
}

/** Returns the UTF-8 bytes of a file with these lines. */
export function encodeLines(...lines) {
  return new Uint8Array(Buffer.from(lines.join('\n')));
}
