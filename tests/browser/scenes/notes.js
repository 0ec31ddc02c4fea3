import { fileURLToPath } from 'node:url';
import { waitForQuietPage } from '../support/waitForQuietPage.js';

const IMAGE_PATH = fileURLToPath(new URL('../../../assets/icon.png', import.meta.url));
const UNREADABLE_IMAGE = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('x') };

/** Returns a scene's `run`, which runs `steps` in order. */
function runSteps(...steps) {
  return async (page, helpers) => {
    for (const step of steps) {
      await step(page, helpers);
    }
  };
}

const press = (name, role) => (page, helpers) => helpers.press(name, role);
const fill = (label, text) => (page, helpers) => helpers.fill(label, text);
const waitForText = text => (page, helpers) => helpers.waitForText(text);
const openCustomer = name => (page, helpers) => helpers.openCustomer(name);
const configure = callback => (page, helpers) => helpers.services.evaluate(callback);
const scrollTo = text => page =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));

const fillDisk = configure(({ faults }) => {
  faults.isDiskFull = true;
});
const deletePhotoFiles = configure(({ files }) => {
  files.getImageSource = () => ({ uri: 'data:image/jpeg,' });
});
const openEditor = name =>
  runSteps(openCustomer(name), press('New service note'), waitForText('Save note'));
const openLatestNote = name =>
  runSteps(openCustomer(name), press(/, \d+ photos/), waitForText('Share report'));
const openDanaNote = runSteps(openCustomer('Dana'), press(/^Drain maintenance, Jul 2/));
const openViewer = runSteps(openDanaNote, press('Photo 1'), waitForText('Photo 1 of 3'));
const tickFirstItem = page => page.getByRole('checkbox').first().click();
const takePhotos = runSteps(
  press('Camera'),
  press('Take photo'),
  waitForText('1 of 20 photos'),
  press('Take photo'),
  waitForText('2 of 20 photos'),
  press('Take photo'),
  waitForText('3 of 20 photos'),
);
const fillEditor = runSteps(
  openEditor('Dana'),
  tickFirstItem,
  fill('Job details', 'Roots again at 40 ft. Suggested a camera inspection in spring.'),
);
const keepDraft = runSteps(fillEditor, press('Close'), press('Keep as draft'));
const keepEdit = runSteps(
  openDanaNote,
  press('Edit note'),
  tickFirstItem,
  press('Close'),
  press('Keep as draft'),
  waitForText('Resume editing'),
);
const pickDate = date => runSteps(fill('Date', date), press('Done'));

const RUNS_BY_NAME = {
  history: runSteps(
    openCustomer('Dana'),
    waitForText('Roots at 40 ft'),
    scrollTo('Service history'),
  ),
  'history-empty': runSteps(openCustomer('Maeve'), scrollTo('No jobs yet')),
  'history-draft': runSteps(
    keepDraft,
    waitForText('Resume unfinished'),
    scrollTo('Service history'),
  ),
  'history-missing-photos': runSteps(
    deletePhotoFiles,
    openCustomer('Dana'),
    waitForText('Roots at 40 ft'),
    scrollTo('Service history'),
  ),
  'history-error': runSteps(
    configure(({ faults }) => {
      faults.failingReadPattern = /thumbnailFileName/;
    }),
    openCustomer('Dana'),
    waitForText('Due Mar 9'),
    waitForQuietPage,
    scrollTo('Service history'),
  ),
  note: runSteps(openDanaNote, waitForText('Job details')),
  'note-checklist': runSteps(
    openCustomer('Dana'),
    press(/^Water heater service, Mar 9/),
    scrollTo('Checklist'),
  ),
  'note-20-photos': runSteps(openCustomer('Lena'), press(/, 20 photos/), scrollTo(/^Photos$/)),
  'note-long-name': openLatestNote('Westminster'),
  'note-delete': runSteps(openDanaNote, press('Delete note'), waitForText('Delete this note?')),
  'note-unsaved-changes': keepEdit,
  editor: runSteps(fillEditor, takePhotos, press('Done'), scrollTo('Gate code')),
  'editor-end': runSteps(fillEditor, takePhotos, press('Done'), scrollTo('Change')),
  'editor-first-job': openEditor('Maeve'),
  'editor-long-name': openEditor('Westminster'),
  'editor-other-draft': runSteps(keepDraft, press('New service note'), waitForText('Resume that')),
  'editor-resumed-edit': runSteps(keepEdit, press('Resume editing'), waitForText('Showing your')),
  'editor-job-date': runSteps(openEditor('Dana'), press('Job date')),
  'editor-photo-limit': runSteps(
    openCustomer('Lena'),
    press(/, 20 photos/),
    press('Edit note'),
    press('Camera'),
    scrollTo('Delete one to add another'),
  ),
  'editor-change-type': runSteps(fillEditor, press('Water heater service', 'radio')),
  'editor-next-due': runSteps(openEditor('Dana'), press('Next due')),
  'editor-invalid-due-date': runSteps(
    openEditor('Dana'),
    press('Next due'),
    press('Pick a date'),
    pickDate('2027-01-15'),
    press('Job date'),
    pickDate('2027-01-20'),
    scrollTo('Change'),
  ),
  'editor-leave': runSteps(fillEditor, press('Close'), waitForText('Finish this note later?')),
  'editor-disk-full': runSteps(
    fillEditor,
    fillDisk,
    press('Save note'),
    waitForText('out of storage'),
    page => page.locator('[aria-busy="true"]').waitFor({ state: 'detached' }),
  ),
  'editor-camera-denied': runSteps(
    configure(({ camera }) => {
      camera.isPermissionGranted = false;
    }),
    openEditor('Dana'),
    press('Camera'),
    scrollTo('Camera access is off'),
  ),
  'editor-photo-failed': runSteps(
    openEditor('Maeve'),
    (page, { chooseFiles }) => chooseFiles('Gallery', UNREADABLE_IMAGE),
    scrollTo('couldn’t be added'),
  ),
  'editor-waiting-for-photos': runSteps(
    configure(({ imageCompressor }) => {
      imageCompressor.compressImage = () => new Promise(() => {});
    }),
    openEditor('Maeve'),
    (page, { chooseFiles }) => chooseFiles('Gallery', [IMAGE_PATH, IMAGE_PATH]),
    press('Save note'),
    waitForText('Adding 2 photos'),
  ),
  'editor-loading': runSteps(
    openCustomer('Dana'),
    configure(({ faults }) => {
      faults.pendingReadPattern = /FROM noteDraft WHERE/;
    }),
    press('New service note'),
  ),
  'editor-error': runSteps(
    openCustomer('Dana'),
    configure(({ faults }) => {
      faults.failingReadPattern = /FROM noteDraft WHERE/;
    }),
    press('New service note'),
    waitForText('Couldn’t load this'),
  ),
  'draft-banner': runSteps(
    keepDraft,
    press('Back'),
    press('Clear search'),
    waitForText('Resume unfinished'),
  ),
  'draft-discard': runSteps(keepDraft, press('Discard draft for')),
  camera: runSteps(openEditor('Dana'), takePhotos, press('Flashlight', 'switch')),
  viewer: runSteps(openViewer, press('Next photo'), waitForText('Photo 2 of 3')),
  'viewer-caption': runSteps(openViewer, press(/^(Edit|Add a) caption/)),
  'viewer-delete': runSteps(openViewer, press('Delete photo')),
  'viewer-missing': runSteps(deletePhotoFiles, openViewer, waitForText('This photo is missing')),
};

export const scenes = Object.entries(RUNS_BY_NAME).map(([name, run]) => ({ name, run }));
