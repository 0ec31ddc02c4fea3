import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { openNewNote, pickGalleryImages } from '../../../../tests/support/noteEditor';
import { buildCustomer } from '../../../../tests/support/records';
import { press, renderAppWithRecords } from '../../../../tests/support/renderApp';

let backListeners;
let services;

beforeEach(async () => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  services = await renderAppWithRecords({ customers: [buildCustomer()] });
  await openNewNote('Dana');
  await pickGalleryImages(services, ['image']);
  await screen.findByRole('button', { name: 'Photo 1' });
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => jest.restoreAllMocks());

/** As on Android, the newest listener runs first, until one returns true. */
function pressAndroidBack() {
  return act(async () => [...backListeners].reverse().some(listener => listener()));
}

test('Android back closes the camera and stays in the editor', async () => {
  await press('Camera');
  await screen.findByRole('heading', { name: 'Take photos' });

  await pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Save note' })).toBeOnTheScreen();
});

test('Android back closes a sheet before the viewer below it', async () => {
  await press('Photo 1');
  await press('Delete photo');
  await screen.findByText('Delete this photo?');

  await pressAndroidBack();

  expect(await screen.findByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('the system bars are dark only while the viewer is open', async () => {
  const applyTheme = jest.spyOn(services.systemBars, 'applyTheme');

  await press('Photo 1');
  await press('Close');

  expect(applyTheme.mock.calls.map(([theme]) => theme.isDark)).toEqual([true, false]);
});
