import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  press,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';
import { getProfile } from '../../../database/repositories/profileRepository';
import palettes from '../../../theme/colors.json';

const STYLE_CASES = [
  ['Dark', { theme: 'dark' }, { color: palettes.dark.text }],
  ['High contrast', { theme: 'contrast' }, { color: palettes.contrast.text }],
  ['Serif', { font: 'serif' }, { fontFamily: 'Lora_700Bold' }],
  ['Large', { font: 'large' }, { fontSize: 35 }],
];

const getTitle = () => screen.getByRole('heading', { name: 'Settings' });

async function openSettings(profile) {
  const services = await renderAppWithRecords({ profile });
  await openTab('Settings');
  return services;
}

test.each(STYLE_CASES)('applies %s at once', async (label, _, expectedStyle) => {
  await openSettings();

  await press(label, 'radio');

  await waitFor(() => expect(getTitle()).toHaveStyle(expectedStyle));
});

test.each(STYLE_CASES)('starts in the stored %s', async (_, profile, expectedStyle) => {
  await openSettings(profile);

  expect(getTitle()).toHaveStyle(expectedStyle);
});

test('stores the analytics opt-out', async () => {
  const { database } = await openSettings();
  await press(/^Privacy/);

  await press('Opt out of analytics', 'switch');

  await screen.findByRole('switch', { checked: true });
  expect(await getProfile(database)).toMatchObject({ analyticsOptOut: true });
});

test('saves a changed profession setup', async () => {
  await openSettings();
  await press(/^Profession setup/);

  await press('HVAC', 'radio');
  await fillField('Next service is due after', '90');
  await press('Save setup');

  expect(await screen.findByText('HVAC · every 90 days')).toBeOnTheScreen();
});
