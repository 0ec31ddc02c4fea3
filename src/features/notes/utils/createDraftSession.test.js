import { AUTOSAVE_INTERVAL_MS } from './createAutosave';
import { createDraftSession } from './createDraftSession';
import { NO_PHOTO_CHANGES } from './photoChanges';

const initialDraft = { fields: {}, photoChanges: NO_PHOTO_CHANGES, updatedAt: null };
let writeDraft;
let importPhoto;
let session;

beforeEach(() => {
  jest.useFakeTimers();
  writeDraft = jest.fn(async () => {});
  importPhoto = jest.fn(async image => ({ id: image.uri }));
  session = createDraftSession({ initialDraft, writeDraft, importPhoto });
});

afterEach(() => jest.useRealTimers());

const listWrittenBodies = () => writeDraft.mock.calls.map(([draft]) => draft.fields.body);

test('writes nothing while untouched', async () => {
  session.addPhotos([]);

  await session.flush();

  expect(writeDraft).not.toHaveBeenCalled();
});

test('writes once per interval during continuous typing', async () => {
  for (const body of ['R', 'Ro', 'Roo', 'Root']) {
    session.updateFields({ body });
    await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS / 2);
  }

  expect(listWrittenBodies()).toEqual(['Ro', 'Root']);
});

test('reports a failed write and repeats it at the next flush', async () => {
  const error = new Error('SQLITE_FULL');
  writeDraft.mockRejectedValueOnce(error);
  session.updateFields({ body: 'Roots' });

  await session.flush();
  expect(session.getState().writeError).toBe(error);
  await session.flush();

  expect(session.getState().writeError).toBeNull();
  expect(listWrittenBodies()).toEqual(['Roots', 'Roots']);
});

test('cancels the pending write when it closes', async () => {
  session.updateFields({ body: 'Roots' });

  await session.close(async () => session.updateFields({ body: 'Roots again' }));
  await jest.runAllTimersAsync();
  await session.flush();

  expect(writeDraft).not.toHaveBeenCalled();
});

test('closes only after the write in progress', async () => {
  const events = [];
  writeDraft.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 50));
    events.push('write');
  });
  session.updateFields({ body: 'Roots' });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_INTERVAL_MS);

  session.close(async () => events.push('close'));
  await jest.runAllTimersAsync();

  expect(events).toEqual(['write', 'close']);
});

test('writes the draft when closing fails', async () => {
  session.updateFields({ body: 'Roots' });

  await expect(session.close(() => Promise.reject(new Error('Invalid')))).rejects.toThrow(
    'Invalid',
  );

  expect(listWrittenBodies()).toEqual(['Roots']);
});

test('keeps the other photos in order when one import fails', async () => {
  importPhoto.mockRejectedValueOnce(new Error('Cannot decode'));

  session.addPhotos([{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }]);
  await session.waitForPhotos();

  const { draft, photoErrors, pendingPhotoCount } = session.getState();
  expect(draft.photoChanges.added).toEqual([{ id: 'b' }, { id: 'c' }]);
  expect(photoErrors).toHaveLength(1);
  expect(pendingPhotoCount).toBe(0);
});

test('stores an imported photo without a timer, which Android pauses in the background', async () => {
  session.addPhotos([{ uri: 'a' }]);

  await session.waitForPhotos();

  expect(writeDraft.mock.lastCall?.[0].photoChanges.added).toEqual([{ id: 'a' }]);
});
