import { createDataDirectory } from '../../tests/support/testServices';
import { createNodeFiles } from '../node/nodeFiles';
import { createMemoryFiles } from './memoryFiles';

const createNodeTestFiles = () => createNodeFiles(createDataDirectory());

test('has the members of the Node files service', () => {
  expect(Object.keys(createMemoryFiles({})).sort()).toEqual(
    Object.keys(createNodeTestFiles()).sort(),
  );
});

describe.each([
  ['memory', () => createMemoryFiles({})],
  ['Node', createNodeTestFiles],
])('%s files', (_, createFiles) => {
  test('computes the MD5 of the bytes', () => {
    const files = createFiles();
    const uri = files.joinPath(files.cacheDirectoryUri, 'name.txt');

    files.writeFile(uri, 'é');

    expect(files.getMd5(uri)).toBe('66ddcd97cfdeabb2f6fb8a999b4bc76f');
  });

  test('reads a range across written chunks, up to the end of the file', () => {
    const files = createFiles();
    const uri = files.joinPath(files.cacheDirectoryUri, 'chunks.bin');
    const writer = files.openWriter(uri);
    writer.write(Uint8Array.of(1, 2));
    writer.write(Uint8Array.of(3, 4));
    writer.close();

    const reader = files.openReader(uri);
    expect([...reader.read(1, 10)]).toEqual([2, 3, 4]);
    reader.close();
  });

  test('deletes a directory but not a sibling whose name starts the same', async () => {
    const files = createFiles();
    for (const name of ['photos', 'photos-2']) {
      const directoryUri = files.joinPath(files.documentDirectoryUri, name);
      files.createDirectory(directoryUri);
      files.writeFile(files.joinPath(directoryUri, 'a.jpg'), 'a');
    }

    files.deleteDirectory(files.joinPath(files.documentDirectoryUri, 'photos'));

    expect(await files.listNames(files.documentDirectoryUri)).toEqual(['photos-2']);
  });
});
