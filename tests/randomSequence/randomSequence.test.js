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

const uniformIndex = max => fc.noBias(fc.nat(max));
const faultArbitrary = fc.record({
  type: fc.constantFrom('failure', 'crash'),
  // Commands make from one storage call to about a hundred.
  callIndex: fc.oneof(uniformIndex(1), uniformIndex(15), uniformIndex(70)),
});
const stepArbitrary = fc.record({
  name: fc.oneof(
    ...COMMAND_NAMES.map(name => ({
      arbitrary: fc.constant(name),
      weight: COMMANDS[name].weight ?? 1,
    })),
  ),
  choices: fc.array(uniformIndex(999), { minLength: 8, maxLength: 8 }),
  fault: fc.option(faultArbitrary, { freq: 2 }),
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
  expect(services.files.listNames(services.files.documentDirectoryUri).length).toBeLessThan(2);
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

/** Runs `steps` on a new phone, and adds "<name> fulfilled" or "<name> rejected" to `outcomes`. */
async function runSequence(steps, outcomes) {
  const phone = await createPhone();
  const { calendar, clock } = phone.observer;
  calendar.events.push({ ...FOREIGN_EVENT, id: 'foreign' });
  const history = { receipts: [], backups: [] };
  let model = EMPTY_MODEL;

  for (const { name, choices, fault } of steps) {
    const { requiredRecords, run } = COMMANDS[name];
    if ({ ...model, ...history }[requiredRecords]?.length === 0) {
      continue;
    }
    clock.setNow(new Date(clock.getNow().getTime() + STEP_DURATION_MS));
    let pickCount = 0;
    const pick = items => items[choices[pickCount++ % choices.length] % items.length];
    const now = clock.getNow().toISOString();

    const { status, value, reason, isFaultReached } = await phone.runWithFault(fault, () =>
      run({ phone, services: phone.services, model, history, pick, now }),
    );

    if (status === 'rejected' && !isFaultReached) {
      throw reason;
    }
    // A rejected command must have changed nothing.
    model = value ?? model;
    await expectConsistentStorage(phone, model);
    outcomes.add(`${name} ${status}`);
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
    { seed: 20270110, numRuns: 20, interruptAfterTimeLimit: 150_000, markInterruptAsFailure: true },
  );

  // The launch cleanups never reject.
  const expectedOutcomes = COMMAND_NAMES.flatMap(name =>
    name === 'restart' ? [`${name} fulfilled`] : [`${name} fulfilled`, `${name} rejected`],
  );
  expect([...outcomes].sort()).toEqual(expectedOutcomes.sort());
}, 180_000);
