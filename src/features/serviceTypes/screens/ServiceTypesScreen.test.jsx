import { screen } from '@testing-library/react-native';
import { buildServiceType } from '../../../../tests/support/records';
import {
  fillField,
  openTab,
  press,
  renderAppWithRecords,
} from '../../../../tests/support/renderApp';
import { listServiceTypes } from '../../../database/repositories/serviceTypeRepository';

async function openServiceTypes() {
  const services = await renderAppWithRecords({
    serviceTypes: [buildServiceType({ checklist: ['Inspect', 'Flush'] })],
  });
  await openTab('Settings');
  await press(/^Service types/);
  return services;
}

async function saveAndGetChecklist({ database }) {
  await press('Save service type');
  await screen.findByRole('heading', { name: 'Service types' });
  const [serviceType] = await listServiceTypes(database);
  return serviceType.checklist;
}

test('adds a service type', async () => {
  await openServiceTypes();

  await press('New service type');
  await fillField('Name', 'Gutter cleaning');
  await press('Yearly', 'radio');
  await press('Add a step');
  await fillField('Step 1', 'Clear downpipes');
  await press('Save service type');

  expect(
    await screen.findByRole('button', { name: 'Gutter cleaning, Every 365 days · 1 step' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Name', 'drain maintenance', 'You already have a service type with this name.'],
  ['Repeats every', '1.5', 'Enter a whole number of days from 1 to 3650.'],
  ['Repeats every', '0', 'Enter a whole number of days from 1 to 3650.'],
])('rejects %s %j', async (label, text, message) => {
  await openServiceTypes();
  await press('New service type');

  await fillField(label, text);
  await press('Save service type');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['Move up', ['Flush', 'Inspect']],
  ['Remove step', ['Inspect']],
])('applies "%s" to the second checklist item', async (actionLabel, expected) => {
  const services = await openServiceTypes();
  await press(/^Drain maintenance/);

  await press('Move or remove step 2');
  await press(actionLabel);

  expect(await saveAndGetChecklist(services)).toEqual(expected);
});

test('drops a blank checklist item', async () => {
  const services = await openServiceTypes();
  await press(/^Drain maintenance/);

  await press('Add a step');

  expect(await saveAndGetChecklist(services)).toEqual(['Inspect', 'Flush']);
});

test('says what happens to follow-ups before it archives a repeating type', async () => {
  await openServiceTypes();

  await press('Archive Drain maintenance');

  expect(await screen.findByText(/Its follow-ups leave the Due tab/)).toBeOnTheScreen();
});

test('restores an archived service type', async () => {
  await openServiceTypes();
  await press('Archive Drain maintenance');
  await press('Archive service type');

  await press('Restore Drain maintenance');

  expect(
    await screen.findByRole('button', { name: 'Archive Drain maintenance' }),
  ).toBeOnTheScreen();
});
