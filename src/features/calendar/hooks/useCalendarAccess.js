import { useDispatch } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { invalidateCalendar } from '../api/calendarApi';
import { getCalendarStatus } from '../operations/getCalendarStatus';
import { syncCalendar } from '../operations/syncCalendar';
import { getCalendarProblem } from '../utils/calendarMessages';

const SYNC_FAILED_MESSAGE = 'Your calendar couldn’t be updated. Try again in a moment.';

/** Returns the user's actions that can show the system's permission prompt. */
export function useCalendarAccess() {
  const services = useServices();
  const dispatch = useDispatch();
  const toast = useToast();

  function showProblem(status) {
    const openSettingsAction = { label: 'Open Settings', onPress: services.links.openSettings };
    toast.showWarning(getCalendarProblem(status), status.hasAccess ? null : openSettingsAction);
  }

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

  async function syncAndReport(status, successMessage) {
    try {
      const { failedCount } = await syncCalendar(services);
      if (failedCount > 0) {
        toast.showWarning(getCalendarProblem(status) ?? SYNC_FAILED_MESSAGE);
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
      await syncAndReport(status, successMessage);
    } else if (status) {
      showProblem(status);
    }
  }

  return { requestAccess, requestAccessAndSync, showProblem };
}
