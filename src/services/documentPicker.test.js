import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { getUserMessage } from '../utils/errors';
import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([{ name: 'customers.csv', uri: 'content://provider/1' }]);
});

test('resolves with the display name and the cache copy', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/copy' }]);

  expect(await documentPicker.pickFile()).toEqual({
    name: 'customers.csv',
    uri: 'file:///cache/copy',
  });
});

test('resolves with null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('rejects on any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(documentPicker.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test.each([
  ['write failed: ENOSPC (No space left on device)', 'out of storage'],
  ['“a.zip” couldn’t be moved because there isn’t enough space.', 'out of storage'],
  ['No data was copied to the destination file', 'empty or couldn’t be opened'],
])('explains copyError "%s"', async (copyError, expectedText) => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);

  expect(await documentPicker.pickFile().catch(getUserMessage)).toContain(expectedText);
});
