import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { importPhoto } from '../../photos/operations/importPhoto';
import { useSaveDraftMutation } from '../api/draftsApi';
import { createDraftSession } from '../utils/createDraftSession';

// The session reports write errors, so the mutation's status need not render the editor again.
const WITHOUT_RESULT = { selectFromResult: () => ({}) };

/** Returns `[state, session]`; see createDraftSession. Leaving the foreground flushes the draft. */
export function useDraftSession(initialDraft) {
  const services = useServices();
  const [saveDraft] = useSaveDraftMutation(WITHOUT_RESULT);
  const [session] = useState(() =>
    createDraftSession({
      initialDraft,
      writeDraft: draft => saveDraft(draft).unwrap(),
      importPhoto: image => importPhoto(services, image),
    }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', session.flush);
    return () => {
      subscription.remove();
      session.flush();
    };
  }, [session]);

  return [useSyncExternalStore(session.subscribe, session.getState), session];
}
