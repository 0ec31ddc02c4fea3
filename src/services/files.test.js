import { randomUUID } from 'node:crypto';
import { File } from 'expo-file-system';
import { createNodeFiles } from '../../dev/node/nodeFiles';
import { createDataDirectory } from '../../tests/support/testServices';
import { createFiles } from './files';

jest.mock('expo-file-system/legacy', () => require('../../tests/support/legacyFileSystem'));

// The phone adapter runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ['phone adapter', createFiles],
  ['Node stand-in', () => createNodeFiles(createDataDirectory())],
])('%s', (_name, createSubject) => {
  let files;
  let directoryUri;
  const getUri = name => files.joinPath(directoryUri, name);
  const readBytes = async name => [...(await files.readBytes(getUri(name)))];

  beforeEach(() => {
    files = createSubject();
    directoryUri = files.joinPath(files.cacheDirectoryUri, randomUUID());
    files.createDirectory(directoryUri);
    files.writeFile(getUri('a'), Uint8Array.of(1, 2, 3));
  });

  test('createDirectory keeps the contents of an existing directory', async () => {
    files.createDirectory(directoryUri);

    expect(await files.listNames(directoryUri)).toEqual(['a']);
  });

  test('listNames is empty for a missing directory', async () => {
    expect(await files.listNames(getUri('missing'))).toEqual([]);
  });

  test('getFileInfo returns the size and the modification time', () => {
    expect(files.getFileInfo(getUri('a'))).toEqual({
      byteSize: 3,
      modifiedAtMs: expect.any(Number),
    });
  });

  test('getFileInfo is null for a missing file', () => {
    expect(files.getFileInfo(getUri('missing'))).toBeNull();
  });

  test.each(['getMd5', 'openReader'])('%s throws for a missing file', methodName => {
    expect(() => files[methodName](getUri('missing'))).toThrow();
  });

  test.each(['deleteFile', 'deleteDirectory'])('%s ignores a missing entry', methodName => {
    expect(() => files[methodName](getUri('missing'))).not.toThrow();
  });

  test('deleteDirectory deletes the contents', () => {
    files.deleteDirectory(directoryUri);

    expect(files.getFileInfo(getUri('a'))).toBeNull();
  });

  test('writeFile replaces longer content', async () => {
    files.writeFile(getUri('a'), Uint8Array.of(9));

    expect(await readBytes('a')).toEqual([9]);
  });

  test('writeFile encodes a string as UTF-8', async () => {
    files.writeFile(getUri('a'), 'é');

    expect(await files.readBase64(getUri('a'))).toBe('w6k=');
  });

  test.each([
    ['moveFile', ['b']],
    ['copyFile', ['a', 'b']],
  ])('%s overwrites the destination', async (methodName, expectedNames) => {
    files.writeFile(getUri('b'), 'previous');

    await files[methodName](getUri('a'), getUri('b'));

    expect(await readBytes('b')).toEqual([1, 2, 3]);
    expect((await files.listNames(directoryUri)).sort()).toEqual(expectedNames);
  });

  test('a reader seeks, and stops at the end of the file', () => {
    const reader = files.openReader(getUri('a'));
    const chunks = [reader.read(2, 5), reader.read(0, 1)];
    reader.close();

    expect(chunks.map(chunk => [...chunk])).toEqual([[3], [1]]);
  });

  test('a writer appends each chunk', async () => {
    const writer = files.openWriter(getUri('b'));
    writer.write(Uint8Array.of(4));
    writer.write(Uint8Array.of(5));
    writer.close();

    expect(await readBytes('b')).toEqual([4, 5]);
  });
});

test('joinPath keeps URI delimiters as part of the file name', () => {
  const name = 'José #2 [50%]?.pdf';

  expect(new File(createFiles().joinPath('file:///cache/', name)).name).toBe(name);
});
