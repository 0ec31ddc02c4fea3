import {
  deleteCalendarScanRequests,
  getPendingCalendarWork,
  listQueuedNoteIds,
} from '../../../database/repositories/calendarTaskRepository';
import { splitIntoChunks } from '../../../utils/arrays';
import { createSerialQueue, createYielder } from '../../../utils/async';
import { formatIsoDate } from '../../../utils/dates';
import { scanAfterRestore } from './scanCalendar';
import { syncNoteBatch } from './syncNoteBatch';

const NOTES_PER_BATCH = 50;

const schedulersByDatabase = new WeakMap();

async function runRequestedScan(services, scanRequestId, today) {
  try {
    await scanAfterRestore(services, today);
    await deleteCalendarScanRequests(services.database, scanRequestId);
  } catch {
    // The request stays for the next run, and the queued notes do not wait for it.
  }
}

async function runPendingWork(services) {
  const { calendar, clock, database } = services;
  const totals = { changedCount: 0, failedCount: 0 };
  const { hasTasks, scanRequestId } = await getPendingCalendarWork(database);
  if (!(hasTasks || scanRequestId) || !(await calendar.hasPermission())) {
    return totals;
  }

  const today = formatIsoDate(clock.getNow());
  if (scanRequestId) {
    await runRequestedScan(services, scanRequestId, today);
  }
  const yieldIfDue = createYielder();
  const queuedNoteIds = await listQueuedNoteIds(database, today);
  for (const noteIds of splitIntoChunks(queuedNoteIds, NOTES_PER_BATCH)) {
    const { changedCount, failedCount } = await syncNoteBatch(services, noteIds, today);
    totals.changedCount += changedCount;
    totals.failedCount += failedCount;
    await yieldIfDue();
  }
  return totals;
}

/**
 * Does the calendar work that the triggers have queued, and never asks for permission. One run is
 * active at a time, and the calls made meanwhile share the next run. A calendar failure marks the
 * note as failed; only a database or permission check error rejects.
 *
 * @returns {Promise<{ changedCount: number, failedCount: number }>} Counts of notes.
 */
export function syncCalendar(services) {
  if (!schedulersByDatabase.has(services.database)) {
    schedulersByDatabase.set(services.database, { enqueue: createSerialQueue(), nextRun: null });
  }
  const scheduler = schedulersByDatabase.get(services.database);
  scheduler.nextRun ??= scheduler.enqueue(() => {
    scheduler.nextRun = null;
    return runPendingWork(services);
  });
  return scheduler.nextRun;
}
