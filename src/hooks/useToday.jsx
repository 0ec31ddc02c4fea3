import { startOfDay } from 'date-fns/startOfDay';
import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { addCalendarDays, formatIsoDate, parseIsoDate } from '../utils/dates';
import { useServices } from './useServices';

const TodayContext = createContext(null);

function getMsUntilMidnight(now) {
  return startOfDay(parseIsoDate(addCalendarDays(formatIsoDate(now), 1))) - now;
}

/** Refreshes the date at midnight and on return to the foreground. */
export function TodayProvider({ children }) {
  const { clock } = useServices();
  const [today, setToday] = useState(() => formatIsoDate(clock.getNow()));

  useEffect(() => {
    let midnightTimer;
    function scheduleRefresh() {
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(refreshToday, getMsUntilMidnight(clock.getNow()));
    }
    function refreshToday() {
      setToday(formatIsoDate(clock.getNow()));
      scheduleRefresh();
    }
    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the local date as YYYY-MM-DD. */
export function useToday() {
  return useContext(TodayContext);
}
