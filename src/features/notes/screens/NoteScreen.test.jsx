import { screen, waitFor } from '@testing-library/react-native';
import { listPhotoFileNames } from '../../../../tests/support/photoFiles';
import {
  buildCustomer,
  buildNote,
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
import { listNotePhotos } from '../../../database/repositories/photoRepository';

const customer = buildCustomer();
const note = buildNote(customer, {
  body: 'Roots at 40 ft',
  checklist: [{ label: 'Flush', done: true }],
  nextDueDate: '2027-06-30',
  imported: true,
});
let services;
let photos;

beforeEach(async () => {
  services = await createOnboardedServices({ customers: [customer], notes: [note] });
  photos = [
    await createPhoto(services, note, { content: 'first' }),
    await createPhoto(services, note, { content: 'second', position: 1 }),
  ];
  await insertRecords(services, { photos });
  await renderApp(services);
  await openCustomer('Dana');
  await press(/Roots at 40 ft$/);
  await screen.findByRole('heading', { name: 'Job details' });
});

async function deleteShownPhoto() {
  await press('Delete photo');
  await screen.findByText('Delete this photo?');
  await press('Delete photo');
}

test('shows the note in full', () => {
  expect(screen.getByText('Roots at 40 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flush, done')).toBeOnTheScreen();
  expect(screen.getByText('Next due Jun 30')).toBeOnTheScreen();
  expect(screen.getByText(/^Imported from/)).toBeOnTheScreen();
});

test('deleting names the photos, then removes the note and its files', async () => {
  await press('Delete note');
  await screen.findByText(/^This note and 2 photos will be deleted/);

  await press('Delete note');

  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  expect(await listPhotoFileNames(services)).toEqual([]);
});

describe('the viewer', () => {
  beforeEach(() => press('Photo 2'));

  test('saves a caption', async () => {
    await press('Add a caption');
    await fillField('Caption', ' Café drain ');
    await press('Save caption');

    expect(await screen.findByRole('button', { name: 'Edit caption, Café drain' })).toBeEnabled();
    expect(
      await services.database.getFirst('SELECT searchText FROM photo WHERE position = 1'),
    ).toEqual({ searchText: 'cafe drain' });
  });

  test('refuses a caption over the limit and keeps its text', async () => {
    await press('Add a caption');
    await fillField('Caption', 'x'.repeat(501));
    await press('Save caption');

    expect(screen.getByText('Keep the caption to 500 characters or fewer.')).toBeOnTheScreen();
    expect((await listNotePhotos(services.database, note.id))[1].caption).toBeNull();
  });

  test('deletes the shown photo and its file, and shows the previous one', async () => {
    await deleteShownPhoto();

    expect(await screen.findByRole('heading', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(await listPhotoFileNames(services)).toEqual([photos[0].fileName]);
  });

  test('closes when the last photo is deleted', async () => {
    await deleteShownPhoto();
    await screen.findByRole('heading', { name: 'Photo 1 of 1' });

    await deleteShownPhoto();

    expect(await screen.findByRole('button', { name: 'Edit note' })).toBeOnTheScreen();
  });

  test('shares a copy of the shown photo', async () => {
    await press('Share photo');

    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    const [{ uri, mimeType }] = services.shareSheet.sharedFiles;
    expect(mimeType).toBe('image/jpeg');
    expect(services.files.getMd5(uri)).toBe(photos[1].md5);
  });

  test('says when the photo to share is missing', async () => {
    services.files.deleteDirectory(services.files.documentDirectoryUri);

    await press('Share photo');

    expect(await screen.findByText(/missing from your phone/)).toBeOnTheScreen();
  });
});
