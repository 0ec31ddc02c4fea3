import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';
import { createContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { NOTE: 'note' },
  requestPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ granted: true }, 'all'],
  [{ granted: true, accessPrivileges: 'all' }, 'all'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedAccess) => {
  requestPermissionsAsync.mockResolvedValue(permission);

  expect(await createContacts().requestAccess()).toBe(expectedAccess);
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, requests the note field: %s', async (platform, isNoteRequested) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Contact.getAllDetails.mockResolvedValue([]);

  await createContacts().listContacts();

  expect(Contact.getAllDetails.mock.lastCall[0].includes('note')).toBe(isNoteRequested);
});

test('returns empty lists for a contact without phones, emails or addresses', async () => {
  Contact.getAllDetails.mockResolvedValue([{ id: '1', givenName: 'Walt', phones: null }]);

  expect(await createContacts().listContacts()).toEqual([
    { id: '1', givenName: 'Walt', phones: [], emails: [], addresses: [] },
  ]);
});
