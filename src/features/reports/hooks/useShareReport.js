import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { shareReport } from '../operations/shareReport';

const IDLE_STATE = { isBusy: false, error: null, omittedPhotoCount: 0 };

/** Not an RTK Query mutation, which would delay every invalidation while the report is printed. */
export function useShareReport(noteId) {
  const services = useServices();
  const [state, setState] = useState(IDLE_STATE);

  async function share() {
    setState({ ...IDLE_STATE, isBusy: true });
    try {
      setState({ ...IDLE_STATE, ...(await shareReport(services, noteId)) });
    } catch (error) {
      setState({ ...IDLE_STATE, error });
    }
  }

  return { ...state, share, reset: () => setState(IDLE_STATE) };
}
