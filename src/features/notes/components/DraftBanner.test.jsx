import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openNewNote, saveNote } from '../../../../tests/support/noteEditor';
import { createDraftPhoto, listPhotoFileNames } from '../../../../tests/support/photoFiles';
import { buildCustomer, buildNote } from '../../../../tests/support/records';
import {
  createOnboardedServices,
  fillField,
  openCustomer,
  press,
  renderApp,
} from '../../../../tests/support/renderApp';
import { listDraftSummaries } from '../../../database/repositories/draftRepository';
import { getNote, updateNoteDueDate } from '../../../database/repositories/noteRepository';
import { openDraft, saveDraft } from '../operations/drafts';

const customer = buildCustomer();
const note = buildNote(customer, { body: 'Saved text', nextDueDate: '2027-06-30' });
let services;

beforeEach(async () => {
  services = await createOnboardedServices({ customers: [customer], notes: [note] });
});

const listDrafts = () => listDraftSummaries(services.database);
const waitForCard = () => screen.findByRole('heading', { name: 'Service history' });

async function storeDraft(noteId, body) {
  const draft = await openDraft(services, { noteId, customerId: customer.id });
  await saveDraft(services, { ...draft, fields: { ...draft.fields, body } });
}

async function startNote(body) {
  await renderApp(services);
  await openNewNote('Dana');
  await fillField('Job details', body);
}

test('an untouched editor closes without a question or a draft', async () => {
  await renderApp(services);
  await openNewNote('Dana');

  await press('Close');

  await waitForCard();
  expect(await listDrafts()).toEqual([]);
});

test('a kept draft resumes from the Customers tab and saves to the card', async () => {
  await startNote('Roots at 40 ft');
  await press('Close');
  await press('Keep as draft');
  await press('Back');

  await press('Resume unfinished note for Dana Whitfield');
  await saveNote();

  expect(await screen.findByText('Roots at 40 ft')).toBeOnTheScreen();
  expect(await listDrafts()).toEqual([]);
});

test('discarding from the editor deletes the stored draft', async () => {
  await startNote('Roots at 40 ft');
  await waitFor(async () => expect(await listDrafts()).toHaveLength(1));

  await press('Close');
  await press('Discard note');

  await waitForCard();
  expect(await listDrafts()).toEqual([]);
});

test('going to the background stores the draft without the autosave timer', async () => {
  AppState.addEventListener.mockClear();
  await renderApp(services);
  await openNewNote('Dana');
  const bodyField = screen.getByLabelText('Job details');

  await act(async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
    bodyField.props.onChangeText('Roots');
    setTimeoutSpy.mockRestore();
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  });

  await waitFor(async () => expect(await listDrafts()).toHaveLength(1));
});

test('discarding from the banner asks first, then deletes the draft’s photos', async () => {
  await createDraftPhoto(services, customer);
  await renderApp(services);

  await press('Discard draft for Dana Whitfield');
  expect(await listDrafts()).toHaveLength(1);
  await press('Discard draft');

  await screen.findByText('Draft discarded');
  expect(await listDrafts()).toEqual([]);
  expect(await listPhotoFileNames(services)).toEqual([]);
});

test('a new note offers the customer’s unfinished one', async () => {
  await storeDraft('draft-1', 'Half written');
  await renderApp(services);
  await openNewNote('Dana');

  await press('Resume that note');

  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});

test('saving a new note leaves the customer’s unfinished one', async () => {
  await storeDraft('draft-1', 'Half written');
  await startNote('Another job');

  await saveNote();

  expect(await listDrafts()).toMatchObject([{ noteId: 'draft-1' }]);
});

test('editing a saved note changes only its draft until Save', async () => {
  await renderApp(services);
  await openCustomer('Dana');
  await press(/Saved text$/);
  await press('Edit note');
  await fillField('Job details', 'Edited text');

  await press('Close');
  await press('Keep as draft');

  expect(await screen.findByRole('button', { name: 'Resume editing' })).toBeOnTheScreen();
  expect(await getNote(services.database, note.id)).toMatchObject({ body: 'Saved text' });
});

test('saving an older draft keeps a due date that was moved meanwhile', async () => {
  await storeDraft(note.id, 'Edited text');
  await updateNoteDueDate(services.database, note.id, { ...note, nextDueDate: '2027-07-07' });
  await renderApp(services);

  await press('Resume unsaved changes for Dana Whitfield');
  await saveNote();

  expect(await getNote(services.database, note.id)).toMatchObject({
    body: 'Edited text',
    nextDueDate: '2027-07-07',
  });
});
