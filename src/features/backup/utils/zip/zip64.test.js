import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { createNodeFiles } from '../../../../../dev/node/nodeFiles';
import { createDataDirectory, TEST_NOW } from '../../../../../tests/support/testServices';
import { MAX_ENTRY_COUNT } from '../backupLimits';
import { decodeTextEntry } from './entryCodec';
import { readZipDirectory } from './zipReader';
import { MAX_UINT16, METHOD_STORED } from './zipRecords';
import { createZipWriter } from './zipWriter';

const ZEROS = Buffer.alloc(2 ** 24);
const LAST_CONTENT = Buffer.from('the last entry');

const describeEntry = bytes => ({
  method: METHOD_STORED,
  crc32: CRC32.buf(bytes) >>> 0,
  uncompressedSize: bytes.length,
});

/** Writes `entryCount` entries of `content`, then last.txt. ZEROS become holes in a sparse file. */
function writeSparseArchive(entryCount, content) {
  const archivePath = path.join(createDataDirectory(), 'archive.zip');
  const descriptor = fs.openSync(archivePath, 'w');
  let offset = 0;
  const zipWriter = createZipWriter(bytes => {
    if (bytes !== ZEROS) {
      fs.writeSync(descriptor, bytes, 0, bytes.length, offset);
    }
    offset += bytes.length;
  }, TEST_NOW);
  const entry = describeEntry(content);
  for (let index = 0; index < entryCount; index += 1) {
    zipWriter.addEntry({ ...entry, name: `${index}.bin` }, content);
  }
  zipWriter.addEntry({ ...describeEntry(LAST_CONTENT), name: 'last.txt' }, LAST_CONTENT);
  zipWriter.finish();
  fs.closeSync(descriptor);
  return archivePath;
}

async function readLastEntry(archivePath) {
  const reader = createNodeFiles(path.dirname(archivePath)).openReader(archivePath);
  try {
    const entries = await readZipDirectory(reader);
    const text = await decodeTextEntry(reader, entries.at(-1));
    return { entryCount: entries.length, headerOffset: entries.at(-1).headerOffset, text };
  } finally {
    reader.close();
  }
}

const unzipLastEntry = archivePath => execFileSync('unzip', ['-p', archivePath, 'last.txt']);

describe('an archive past 4 GiB', () => {
  let archivePath;

  beforeAll(() => {
    archivePath = writeSparseArchive(257, ZEROS);
  });

  test('is read back', async () => {
    const { headerOffset, text } = await readLastEntry(archivePath);

    expect(headerOffset).toBeGreaterThan(2 ** 32);
    expect(text).toBe('the last entry');
  });

  test('opens in unzip', () => {
    expect(unzipLastEntry(archivePath)).toEqual(LAST_CONTENT);
  });
});

describe('an archive of more than 65,535 entries', () => {
  let archivePath;

  beforeAll(() => {
    archivePath = writeSparseArchive(MAX_UINT16, Buffer.from('x'));
  });

  test('is read back', async () => {
    expect(await readLastEntry(archivePath)).toMatchObject({
      entryCount: MAX_UINT16 + 1,
      text: 'the last entry',
    });
  });

  test('opens in unzip', () => {
    expect(unzipLastEntry(archivePath)).toEqual(LAST_CONTENT);
  });

  test('is refused when its end record states more than MAX_ENTRY_COUNT', async () => {
    const bytes = fs.readFileSync(archivePath);
    const entryCountOffset = bytes.lastIndexOf('PK\x06\x06') + 32;
    bytes.writeUInt32LE(MAX_ENTRY_COUNT + 1, entryCountOffset);
    fs.writeFileSync(`${archivePath}.edited`, bytes);

    await expect(readLastEntry(`${archivePath}.edited`)).rejects.toMatchObject({
      code: 'BACKUP_TOO_LARGE',
    });
  });
});

test('an end record signature in the archive comment is ignored', async () => {
  const archivePath = path.join(createDataDirectory(), 'archive.zip');
  const comment = `PK\x05\x06${'\0'.repeat(18)}`;
  const zip = new JSZip().file('last.txt', 'the last entry');
  fs.writeFileSync(archivePath, await zip.generateAsync({ type: 'nodebuffer', comment }));

  expect(await readLastEntry(archivePath)).toMatchObject({ entryCount: 1, text: 'the last entry' });
});
