import { addListener, isFulfilled } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { requestCalendarScan } from '../../../database/repositories/calendarTaskRepository';
import { useServices } from '../../../hooks/useServices';
import { invalidateCalendar } from '../api/calendarApi';
import { syncCalendar } from '../operations/syncCalendar';

function isFulfilledMutation(action) {
  return isFulfilled(action) && action.meta.arg?.type === 'mutation';
}

/** Runs the calendar sync at start, on return to the foreground and after every mutation. */
export function useCalendarSync() {
  const services = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    async function runSync({ includesScan = false } = {}) {
      try {
        if (includesScan) {
          await requestCalendarScan(services.database);
        }
        const { changedCount } = await syncCalendar(services);
        if (changedCount > 0) {
          dispatch(invalidateCalendar());
        }
      } catch {
        // The work stays queued in the database, and the next run repeats it.
      }
    }

    function handleAppStateChange(state) {
      if (state === 'active') {
        // Access and calendars can change while the app is in the background.
        dispatch(invalidateCalendar());
        runSync();
      }
    }

    runSync({ includesScan: true });
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    const removeListener = dispatch(
      addListener({ predicate: isFulfilledMutation, effect: () => runSync() }),
    );
    return () => {
      subscription.remove();
      removeListener();
    };
  }, [dispatch, services]);
}
