import { screen } from '@testing-library/react-native';
import { buildCustomer } from '../support/records';
import {
  fillField,
  openCustomer,
  openTab,
  press,
  renderApp,
  renderAppWithRecords,
} from '../support/renderApp';
import { createUnopenedTestServices } from '../support/testServices';

async function completeOnboardingAsPlumber() {
  await renderApp(createUnopenedTestServices());
  await press('Plumbing', 'radio');
  await press('Continue');
  await press('Start using Vanbook');
}

test('acceptance 1: after choosing Plumbing the Customers list is empty', async () => {
  await completeOnboardingAsPlumber();

  expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
});

test('acceptance 1: after choosing Plumbing, Settings lists the plumbing service types', async () => {
  await completeOnboardingAsPlumber();

  await openTab('Settings');
  await press('Service types, 6 types');

  expect(await screen.findByText('Drain maintenance')).toBeOnTheScreen();
  expect(screen.getByText('Water heater service')).toBeOnTheScreen();
});

test('acceptance 2: a blank first name blocks the save with a field error', async () => {
  await renderAppWithRecords();
  await screen.findByText('No customers yet');
  await press('Add customer');

  await fillField('First name', '   ');
  await press('Save customer');

  expect(await screen.findByText('Enter a first name or a business name.')).toBeOnTheScreen();
});

test('acceptance 2: a saved customer appears in the list', async () => {
  await renderAppWithRecords();
  await screen.findByText('No customers yet');
  await press('Add customer');

  await fillField('First name', 'Dana');
  await press('Save customer');
  await screen.findByRole('heading', { name: 'Dana' });
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Dana, No jobs yet' })).toBeOnTheScreen();
});

test('acceptance 3: Call opens the dialer with the number', async () => {
  const { links } = await renderAppWithRecords({
    customers: [buildCustomer({ phone: '(312) 555-0104' })],
  });
  await openCustomer('Dana');

  await press('Call');

  expect(links.openedUrls).toEqual(['tel:3125550104']);
});

test('acceptance 3: a customer without an email has no Email button', async () => {
  await renderAppWithRecords({ customers: [buildCustomer({ phone: '(312) 555-0104' })] });

  await openCustomer('Dana');

  await screen.findByRole('button', { name: 'Call' });
  expect(screen.queryByRole('button', { name: 'Email' })).toBeNull();
});
