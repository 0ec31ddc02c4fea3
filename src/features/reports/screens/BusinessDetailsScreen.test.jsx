import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  press,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';
import { getProfile } from '../../../database/repositories/profileRepository';

async function openBusinessDetails(profile) {
  const services = await renderAppWithRecords({ profile });
  await openTab('Settings');
  await press(/^Business details/);
  return services;
}

test('saves a trimmed name and stores a cleared phone as null', async () => {
  const { database } = await openBusinessDetails({ businessPhone: '555-0142' });

  await fillField('Business name', ' Reyes Plumbing ');
  await fillField('Business phone', ' ');
  await press('Save details');

  await screen.findByText('Business details saved');
  expect(await getProfile(database)).toMatchObject({
    businessName: 'Reyes Plumbing',
    businessPhone: null,
  });
});

test('refuses a name over the length limit', async () => {
  await openBusinessDetails();

  await fillField('Business name', 'a'.repeat(81));
  await press('Save details');

  expect(await screen.findByText('Use 80 characters or fewer.')).toBeOnTheScreen();
});

test('asks before discarding changes', async () => {
  await openBusinessDetails();

  await fillField('Business name', 'Reyes Plumbing');
  await press('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
