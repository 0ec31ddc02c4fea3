import CRC32 from 'crc-32';
import { randomBytes } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { decodeBinaryEntry, decodeTextEntry, encodeTextEntry } from './entryCodec';
import { readZipDirectory } from './zipReader';
import { METHOD_DEFLATED } from './zipRecords';
import { createZipWriter } from './zipWriter';

/** Resolves with `[reader, entry]` of an archive with one deflated entry. */
async function createDeflatedEntry(content, overrides) {
  const chunks = [];
  const zipWriter = createZipWriter(bytes => chunks.push(bytes), new Date(0));
  const fields = { name: 'a', method: METHOD_DEFLATED, uncompressedSize: content.length };
  zipWriter.addEntry(
    { ...fields, crc32: CRC32.buf(content) >>> 0, ...overrides },
    deflateRawSync(content),
  );
  zipWriter.finish();
  const archive = Buffer.concat(chunks);
  const reader = {
    byteSize: archive.length,
    read: (offset, length) => archive.subarray(offset, offset + length),
  };
  return [reader, ...(await readZipDirectory(reader))];
}

const createLongText = () => randomBytes(500_000).toString('hex');

afterEach(() => jest.restoreAllMocks());

test('stops inflating an entry as soon as it exceeds its uncompressedSize', async () => {
  const content = Buffer.from(createLongText());
  const [reader, entry] = await createDeflatedEntry(content, { uncompressedSize: 50_000 });
  const onProgress = jest.fn();

  const result = decodeTextEntry(reader, entry, { onProgress });

  await expect(result).rejects.toMatchObject({ code: 'BACKUP_CORRUPT' });
  expect(Math.max(...onProgress.mock.calls.flat())).toBeLessThan(0.2);
});

test.each([{ uncompressedSize: 4 }, { crc32: 1 }])('rejects an entry with %j', async overrides => {
  const [reader, entry] = await createDeflatedEntry(Buffer.from('abc'), overrides);

  await expect(decodeBinaryEntry(reader, entry)).rejects.toMatchObject({ code: 'BACKUP_CORRUPT' });
});

describe.each([
  ['encodeTextEntry', task => encodeTextEntry('a', createLongText(), task)],
  [
    'decodeTextEntry',
    async task =>
      decodeTextEntry(...(await createDeflatedEntry(Buffer.from(createLongText()))), task),
  ],
])('%s', (_name, run) => {
  test('is cancelled from a timer when setImmediate is a microtask, as on Hermes', async () => {
    jest.spyOn(global, 'setImmediate').mockImplementation(task => Promise.resolve().then(task));
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 10));
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    await expect(run({ signal: controller.signal })).rejects.toMatchObject({ code: 'CANCELLED' });
  });
});
