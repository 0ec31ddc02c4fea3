import * as fc from 'fast-check';
import { syncCalendar } from '../../src/features/calendar/operations/syncCalendar';
import { parseEventMarker } from '../../src/features/calendar/utils/eventContent';
import { FOREIGN_EVENT } from '../support/calendar';
import { listPhotoFileNames } from '../support/photoFiles';
import { COMMANDS } from './commands';
import { EMPTY_MODEL, readStoredModel, sortModel } from './model';
import { createPhone, runLaunchCleanups } from './phone';

const COMMAND_NAMES = Object.keys(COMMANDS);
const STEP_DURATION_MS = 60_000;

const faultArbitrary = fc.record({
  type: fc.constantFrom('failure', 'crash'),
  callIndex: fc.nat(2),
  stride: fc.constantFrom(1, 5, 11, 17),
});
const stepArbitrary = fc.record({
  name: fc.oneof(
    ...COMMAND_NAMES.map(name => ({
      arbitrary: fc.constant(name),
      weight: COMMANDS[name].weight ?? 1,
    })),
  ),
  choices: fc.array(fc.nat(999), { minLength: 10, maxLength: 10 }),
  fault: fc.oneof({ arbitrary: fc.constant(null), weight: 3 }, faultArbitrary),
});

async function expectConsistentStorage({ observer }, model) {
  const { database } = observer;
  expect(await readStoredModel(observer)).toEqual(sortModel(model));
  expect(await database.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await database.getAll('PRAGMA foreign_key_check')).toEqual([]);
}

async function expectNoOrphanFiles({ services }, { photos, drafts }) {
  await runLaunchCleanups(services);
  const fileNames = [...photos, ...drafts.flatMap(draft => draft.photos)].map(
    ({ fileName }) => fileName,
  );
  expect(await listPhotoFileNames(services)).toEqual(fileNames.sort());
  expect((await services.files.listNames(services.files.documentDirectoryUri)).length).toBeLessThan(
    2,
  );
}

async function expectSyncedCalendar({ services }) {
  const { calendar, database } = services;
  calendar.failingMethods = [];
  await syncCalendar(services);
  for (const { noteId, dueDate } of await database.getAll('SELECT * FROM expectedCalendarEvent')) {
    const events = calendar.events.filter(event => parseEventMarker(event).noteId === noteId);
    expect(events.map(({ date }) => date)).toEqual([dueDate]);
  }
  expect(calendar.events).toContainEqual({ ...FOREIGN_EVENT, id: 'foreign' });
}

/**
 * Runs one command and resolves with the expected model. A rejected command must have changed
 * nothing, and is retried with the fault at a later storage call. Adds each result to `outcomes`.
 */
async function runStep({ name, choices, fault }, context, outcomes) {
  const { phone, model } = context;
  let pickCount = 0;
  const pick = items => items[choices[pickCount++ % choices.length] % items.length];

  const { status, value, reason, isFaultReached } = await phone.runWithFault(fault, () =>
    COMMANDS[name].run({ ...context, services: phone.services, pick }),
  );

  if (status === 'rejected' && !isFaultReached) {
    throw reason;
  }
  await expectConsistentStorage(phone, value ?? model);
  outcomes.add(`${name} ${status}`);
  if (status === 'fulfilled') {
    return value;
  }
  const laterFault = { ...fault, callIndex: fault.callIndex + fault.stride };
  return runStep({ name, choices, fault: laterFault }, context, outcomes);
}

async function runSequence(steps, outcomes) {
  const phone = await createPhone();
  const { calendar, clock } = phone.observer;
  calendar.events.push({ ...FOREIGN_EVENT, id: 'foreign' });
  const history = { receipts: [], backups: [] };
  let model = EMPTY_MODEL;

  for (const step of steps) {
    const requiredRecords = { ...model, ...history }[COMMANDS[step.name].requiredRecords];
    if (requiredRecords?.length !== 0) {
      clock.setNow(new Date(clock.getNow().getTime() + STEP_DURATION_MS));
      const now = clock.getNow().toISOString();
      model = await runStep(step, { phone, model, history, now }, outcomes);
    }
  }
  await expectNoOrphanFiles(phone, model);
  await expectSyncedCalendar(phone);
  await phone.close();
}

test('random operations with failures and restarts lose no record and no photo', async () => {
  const outcomes = new Set();
  const sequence = fc.array(stepArbitrary, { minLength: 1, maxLength: 150, size: 'max' });

  await fc.assert(
    fc.asyncProperty(fc.noBias(sequence), steps => runSequence(steps, outcomes)),
    // Shrinking a failure can take longer than the test's timeout.
    { seed: 20270110, numRuns: 14, interruptAfterTimeLimit: 150_000, markInterruptAsFailure: true },
  );

  // The launch cleanups never reject.
  const expectedOutcomes = COMMAND_NAMES.flatMap(name =>
    name === 'restart' ? [`${name} fulfilled`] : [`${name} fulfilled`, `${name} rejected`],
  );
  expect([...outcomes].sort()).toEqual(expectedOutcomes.sort());
}, 180_000);
