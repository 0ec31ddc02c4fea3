import { addListener, isFulfilled } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { invalidateCalendar } from '../api/calendarApi';
import { scanUpcomingEvents } from '../operations/scanCalendar';
import { syncCalendar } from '../operations/syncCalendar';

// A draft queues no calendar work, and its autosave would retry a failed sync at each keystroke.
function isCompletedRecordWrite(action) {
  const { type, endpointName } = action.meta?.arg ?? {};
  return isFulfilled(action) && type === 'mutation' && endpointName !== 'saveDraft';
}

/** Runs the calendar sync at start, on return to the foreground and after each saved change. */
export function useCalendarSync() {
  const services = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    async function runSync() {
      try {
        const { changedCount } = await syncCalendar(services);
        if (changedCount > 0) {
          dispatch(invalidateCalendar());
        }
      } catch {
        // The work stays queued in the database, and the next run repeats it.
      }
    }

    async function runStartupSync() {
      await runSync();
      try {
        await scanUpcomingEvents(services);
        await runSync();
      } catch {
        // The next start scans again.
      }
    }

    function handleAppStateChange(state) {
      if (state === 'active') {
        // Access and calendars can change while the app is in the background.
        dispatch(invalidateCalendar());
        runSync();
      }
    }

    runStartupSync();
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    const removeListener = dispatch(
      addListener({ predicate: isCompletedRecordWrite, effect: runSync }),
    );
    return () => {
      subscription.remove();
      removeListener();
    };
  }, [dispatch, services]);
}
