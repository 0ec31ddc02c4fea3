import { screen, waitFor } from '@testing-library/react-native';
import {
  buildCustomer,
  buildNote,
  buildServiceType,
  createPhoto,
  insertRecords,
} from '../../../../tests/support/records';
import {
  createOnboardedServices,
  fillField,
  openCustomer,
  press,
  renderApp,
} from '../../../../tests/support/renderApp';

async function openNote(photoOverrides) {
  const services = await createOnboardedServices();
  const customer = buildCustomer();
  const serviceType = buildServiceType({ name: 'Drain maintenance' });
  const note = buildNote(customer, { serviceTypeId: serviceType.id });
  await insertRecords(services, {
    customers: [customer],
    serviceTypes: [serviceType],
    notes: [note],
    photos: [await createPhoto(services, note, photoOverrides)],
  });
  await renderApp(services);
  await openCustomer('Dana');
  await press(/^Drain maintenance/);
  return services;
}

test('opens the share sheet with a PDF', async () => {
  const { shareSheet } = await openNote();

  await press('Share report');

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
  );
});

test('keeps other screens current while a report is printing', async () => {
  const { pdfPrinter } = await openNote();
  jest.spyOn(pdfPrinter, 'printToFile').mockReturnValue(new Promise(() => {}));
  await press('Share report');

  await press('Back');
  await press('Edit customer');
  await fillField('First name', 'Robin');
  await press(/^Save/);

  expect(await screen.findByRole('heading', { name: 'Robin Whitfield' })).toBeOnTheScreen();
});

test('says why printing failed', async () => {
  const { pdfPrinter } = await openNote();
  jest.spyOn(pdfPrinter, 'printToFile').mockRejectedValue(new Error('ENOSPC'));

  await press('Share report');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('says that an unreadable photo was left out', async () => {
  await openNote({ content: '' });

  await press('Share report');

  expect(await screen.findByText(/leaves out 1 photo /)).toBeOnTheScreen();
});
