import { createSerialQueue } from '../../../utils/async';
import { createAutosave } from './createAutosave';

/**
 * Holds the editor's draft while it is open, stores each change through `writeDraft(draft)`, and
 * runs `importPhoto(image)` one image at a time. Both reject on failure. `getState` and `subscribe`
 * are for useSyncExternalStore.
 */
export function createDraftSession({ initialDraft, writeDraft, importPhoto }) {
  const listeners = new Set();
  const enqueueImport = createSerialQueue();
  const autosave = createAutosave(writeCurrentDraft);
  let isClosed = false;
  let state = {
    draft: initialDraft,
    hasChanges: initialDraft.updatedAt !== null,
    pendingPhotoCount: 0,
    photoErrors: [],
    writeError: null,
  };

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  function setWriteError(writeError) {
    if (writeError !== state.writeError) {
      setState({ writeError });
    }
  }

  async function writeCurrentDraft() {
    try {
      await writeDraft(state.draft);
      setWriteError(null);
    } catch (error) {
      setWriteError(error);
    }
    return state.writeError === null;
  }

  function updateDraft(changes) {
    setState({ draft: { ...state.draft, ...changes }, hasChanges: true });
    autosave.schedule();
  }

  function updatePhotoChanges(getChanges) {
    const { photoChanges } = state.draft;
    updateDraft({ photoChanges: { ...photoChanges, ...getChanges(photoChanges) } });
  }

  function changePendingPhotoCount(difference) {
    setState({ pendingPhotoCount: state.pendingPhotoCount + difference });
  }

  async function addPhoto(image) {
    if (isClosed) {
      return;
    }
    try {
      const photo = await importPhoto(image);
      updatePhotoChanges(({ added }) => ({ added: [...added, photo] }));
    } catch (error) {
      setState({ photoErrors: [...state.photoErrors, error] });
    }
    changePendingPhotoCount(-1);
    // Android pauses timers in the background, where an import can finish during a call.
    await autosave.flush();
  }

  /** `selection` is an array of images, or a promise of one that counts as one pending photo. */
  function addPhotos(selection) {
    changePendingPhotoCount(1);
    const countedSelection = Promise.resolve(selection).then(images => {
      changePendingPhotoCount(images.length - 1);
      return images;
    });
    enqueueImport(async () => {
      for (const image of await countedSelection) {
        await addPhoto(image);
      }
    });
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateFields: changes => updateDraft({ fields: { ...state.draft.fields, ...changes } }),
    addPhotos,
    removePhoto: ({ id }) =>
      updatePhotoChanges(({ removedIds }) => ({ removedIds: [...removedIds, id] })),
    setPhotoCaption: ({ id }, caption) =>
      updatePhotoChanges(({ captionsById }) => ({
        captionsById: { ...captionsById, [id]: caption },
      })),
    clearPhotoErrors: () => setState({ photoErrors: [] }),
    waitForPhotos: () => enqueueImport(() => {}),
    flush: autosave.flush,
    /**
     * Runs `deleteStoredDraft(draft)`, a save or a discard, with autosave suspended so that no late
     * write brings the draft back. A rejection resumes autosave; success ends the session.
     */
    async close(deleteStoredDraft) {
      await autosave.suspend();
      try {
        await deleteStoredDraft(state.draft);
        isClosed = true;
      } catch (error) {
        await autosave.resume();
        throw error;
      }
    },
  };
}
