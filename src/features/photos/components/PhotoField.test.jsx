import { act, fireEvent, screen } from '@testing-library/react-native';
import { openNewNote, pickGalleryImages, saveNote } from '../../../../tests/support/noteEditor';
import { listPhotoFileNames } from '../../../../tests/support/photoFiles';
import { buildCustomer } from '../../../../tests/support/records';
import { fillField, press, renderAppWithRecords } from '../../../../tests/support/renderApp';

let services;

beforeEach(async () => {
  services = await renderAppWithRecords({ customers: [buildCustomer()] });
  await openNewNote('Dana');
});

const findButton = name => screen.findByRole('button', { name });

test('the camera stays open for several shots', async () => {
  await press('Camera');

  await press('Take photo');
  await screen.findByText('1 of 20 photos');
  await press('Take photo');
  await screen.findByText('2 of 20 photos');
  await press('Done');

  expect(await findButton('Photo 2')).toBeOnTheScreen();
});

test('a refused camera points to Settings and leaves the gallery', async () => {
  services.camera.isPermissionGranted = false;

  await press('Camera');
  await press('Open Settings');
  await pickGalleryImages(services, ['image']);

  expect(services.links.settingsOpenCount).toBe(1);
  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('compresses to 1600 px at quality 0.7 and leaves no temporary file', async () => {
  const compressImage = jest.spyOn(services.imageCompressor, 'compressImage');

  await pickGalleryImages(services, ['image']);
  await findButton('Photo 1');

  expect(compressImage).toHaveBeenCalledWith(expect.any(String), {
    maxLongEdge: 1600,
    quality: 0.7,
  });
  expect(await services.files.listNames(services.files.cacheDirectoryUri)).toEqual([]);
});

test('keeps the first 20 of a larger selection and says so', async () => {
  await pickGalleryImages(services, Array(22).fill('image'));

  expect(await screen.findByText(/up to 20 photos. The rest weren’t added/)).toBeOnTheScreen();
  await saveNote();
  expect(await listPhotoFileNames(services)).toHaveLength(20);
});

test('the camera stops at 20 photos', async () => {
  await pickGalleryImages(services, Array(19).fill('image'));
  await screen.findByLabelText('Photo 19');
  await press('Camera');

  await press('Take photo');

  await screen.findByText('A note can hold up to 20 photos.');
  expect(await findButton('Take photo')).toBeDisabled();
});

test('one unreadable image does not lose the others', async () => {
  await pickGalleryImages(services, ['first', '', 'third']);

  expect(await screen.findByText(/^1 photo couldn’t be added/)).toBeOnTheScreen();
  expect(await findButton('Photo 2')).toBeOnTheScreen();
});

test('Save waits for a photo that is still being compressed, and saves once', async () => {
  const { compressImage } = services.imageCompressor;
  let finishCompression;
  const compression = new Promise(resolve => {
    finishCompression = resolve;
  });
  services.imageCompressor.compressImage = (...args) =>
    compression.then(() => compressImage(...args));
  await pickGalleryImages(services, ['image']);
  await screen.findByLabelText('Adding photo');

  await press('Save note');
  await fireEvent.press(await findButton('Adding 1 photo…'));
  await act(async () => finishCompression());

  expect(await findButton('Service, Jan 10, 1 photo')).toBeOnTheScreen();
  expect(await screen.findByText('1 job')).toBeOnTheScreen();
});

test('Save waits for a selection that the closed gallery is still copying', async () => {
  const { pickImages } = services.gallery;
  let finishCopying;
  const copying = new Promise(resolve => {
    finishCopying = resolve;
  });
  services.gallery.pickImages = options => copying.then(() => pickImages(options));
  await pickGalleryImages(services, ['first', 'second']);

  await press('Save note');
  await act(async () => finishCopying());

  expect(await findButton('Service, Jan 10, 2 photos')).toBeOnTheScreen();
});

test('a gallery failure says so and leaves no pending photo', async () => {
  services.gallery.pickImages = () => Promise.reject(new Error('launchImageLibrary failed'));

  await press('Gallery');

  expect(await screen.findByText(/^The gallery couldn’t open/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Adding photo')).toBeNull();
});

test('saves a caption and a deletion made before the note is saved', async () => {
  await pickGalleryImages(services, ['first', 'second']);
  await press('Photo 2');
  await press('Add a caption');
  await fillField('Caption', 'New trap');
  await press('Save caption');
  await press('Previous photo');
  await press('Delete photo');
  await screen.findByText('Delete this photo?');
  await press('Delete photo');
  await press('Close');

  await saveNote();
  await press('Service, Jan 10, 1 photo');

  expect(await findButton('Photo 1, New trap')).toBeOnTheScreen();
  expect(await listPhotoFileNames(services)).toHaveLength(1);
});
