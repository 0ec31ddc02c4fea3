import { screen } from '@testing-library/react-native';
import { openCustomer, press } from './renderApp';

/** Opens a new note from the Customers tab and waits for the editor. */
export async function openNewNote(customerName) {
  await openCustomer(customerName);
  await press('New service note');
  await screen.findByRole('button', { name: 'Save note' });
}

/** Picks one gallery image for each of `contents`. An empty content fails to decode. */
export function pickGalleryImages(services, contents) {
  services.gallery.queueImages(contents);
  return press('Gallery');
}

/** Saves the open editor and waits for the customer's card. */
export async function saveNote() {
  await press('Save note');
  await screen.findByRole('heading', { name: 'Service history' });
}
