import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { invalidateCalendar } from '../api/calendarApi';
import { getCalendarStatus } from '../operations/getCalendarStatus';
import { syncCalendar } from '../operations/syncCalendar';
import { ACCESS_DENIED_MESSAGE } from '../utils/calendarMessages';

/** Returns the user's actions that can show the system's permission prompt. */
export function useCalendarAccess() {
  const services = useServices();
  const dispatch = useDispatch();
  const toast = useToast();
  const openSettingsAction = { label: 'Open Settings', onPress: services.links.openSettings };

  /** Resolves with the result of getCalendarStatus, or with null after showing an error. */
  async function requestAccess() {
    try {
      await services.calendar.requestPermission();
      return await getCalendarStatus(services);
    } catch (error) {
      toast.showError(error);
      return null;
    } finally {
      dispatch(invalidateCalendar());
    }
  }

  async function syncAndReport(successMessage) {
    try {
      const { failedCount } = await syncCalendar(services);
      if (failedCount > 0) {
        toast.showWarning('Some due dates couldn’t be updated in your calendar.');
      } else {
        toast.showSuccess(successMessage);
      }
    } catch (error) {
      toast.showError(error);
    }
    dispatch(invalidateCalendar());
  }

  /** Asks for access if needed, runs the sync and reports the outcome in a toast. */
  async function requestAccessAndSync(successMessage) {
    const status = await requestAccess();
    if (status?.hasAccess) {
      await syncAndReport(successMessage);
    } else if (status) {
      toast.showWarning(ACCESS_DENIED_MESSAGE, openSettingsAction);
    }
  }

  return { openSettingsAction, requestAccess, requestAccessAndSync };
}
