import { Directory } from 'expo-file-system';

/** Stands in for expo-file-system/legacy, on the in-memory files that the package ships for Jest. */
export async function readDirectoryAsync(uri) {
  return new Directory(uri).list().map(entry => entry.name);
}
