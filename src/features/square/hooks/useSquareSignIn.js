import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { getUserMessage } from '../../../utils/errors';
import { invalidateSquareData } from '../api/squareApi';
import { connectSquare } from '../operations/connection';

const NOTICES_BY_OUTCOME = {
  granted: null,
  cancelled: { tone: 'accent', message: 'Sign-in was canceled. Nothing has changed.' },
  denied: {
    tone: 'warning',
    message: 'Square access wasn’t allowed. To connect, try again and choose Allow.',
  },
};

/** `notice` holds the Notice props that explain the last unsuccessful attempt, or is null. */
export function useSquareSignIn() {
  const services = useServices();
  const dispatch = useDispatch();
  const [isConnecting, setIsConnecting] = useState(false);
  const [notice, setNotice] = useState(null);

  async function connect() {
    setIsConnecting(true);
    setNotice(null);
    try {
      setNotice(NOTICES_BY_OUTCOME[await connectSquare(services)]);
      dispatch(invalidateSquareData());
    } catch (error) {
      setNotice({ tone: 'danger', message: getUserMessage(error) });
    }
    setIsConnecting(false);
  }

  return { isConnecting, notice, connect };
}
