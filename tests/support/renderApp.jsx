import { randomUUID } from 'node:crypto';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createCameraStandIn } from '../../dev/standIns/camera';
import { datePickerStandIn } from '../../dev/standIns/datePicker';
import { App } from '../../src/App';
import { insertRecords } from './records';
import { createTestServices } from './testServices';

function createPictureFile({ files }) {
  const uri = files.joinPath(files.cacheDirectoryUri, `${randomUUID()}.jpg`);
  files.writeFile(uri, `picture ${uri}`);
  return uri;
}

/** Returns services past onboarding, holding `records` as insertRecords takes them. */
export async function createOnboardedServices(records = {}, dataDirectory) {
  const services = await createTestServices(dataDirectory);
  await insertRecords(services, { ...records, profile: { trade: 'plumbing', ...records.profile } });
  return services;
}

/** Adds the component stand-ins to `services`, renders the app and waits for its first screen. */
export async function renderApp(services) {
  services.camera = createCameraStandIn({ createPictureFile: () => createPictureFile(services) });
  services.datePicker = datePickerStandIn;
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  return services;
}

/** Renders the app past onboarding with `records`, and returns its services. */
export async function renderAppWithRecords(records) {
  return renderApp(await createOnboardedServices(records));
}

/** Waits for the control with `role` and accessible `name` (a string or RegExp), and presses it. */
export async function press(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openTab(label) {
  return press(new RegExp(`^${label}`), 'tab');
}

/** Opens a card from the Customers tab. */
export function openCustomer(name) {
  return press(new RegExp(`^${name}`));
}

/** Answers an open DateTimeSheet. */
export async function pickDate(isoDate) {
  await fillField('Date (YYYY-MM-DD)', isoDate);
  await press('Done');
}
