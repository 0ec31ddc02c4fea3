import fs from 'node:fs';

const FIXTURE = fs.readFileSync(new URL('../../fixtures/backup-v1.zip', import.meta.url));

async function openBackupScreen({ openTab, press, waitForText }) {
  await openTab('Settings');
  await press('Backup and restore');
  await waitForText('Back up now');
}

function pickArchive({ chooseFiles }, buffer = FIXTURE) {
  return chooseFiles('Restore from a backup', {
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer,
  });
}

/** Returns the fixture with one byte changed in its first photo. */
function damageFirstPhoto() {
  const buffer = Buffer.from(FIXTURE);
  buffer[buffer.indexOf('JFIF')] ^= 1;
  return buffer;
}

/** Defines a scene on the Backup screen that ends when `expectedText` is visible. */
function defineScene(name, expectedText, act, options) {
  return {
    name,
    ...options,
    async run(_page, helpers) {
      await openBackupScreen(helpers);
      await act?.(helpers);
      await helpers.waitForText(expectedText);
    },
  };
}

const startBackup = ({ press }) => press('Back up now');

async function startRestore(helpers, buffer) {
  await pickArchive(helpers, buffer);
  await helpers.press('Replace and restore');
}

export const scenes = [
  defineScene('no-backup', 'No backup yet'),
  defineScene('export-progress', 'Adding photos', async helpers => {
    await helpers.services.evaluate(({ files }) => {
      const { readBytes } = files;
      let readCount = 0;
      files.readBytes = uri => (++readCount > 20 ? new Promise(() => {}) : readBytes(uri));
    });
    await startBackup(helpers);
  }),
  defineScene('exported-with-photo-warnings', 'Last backup made today', async helpers => {
    await helpers.services.evaluate(async ({ database, files }) => {
      const { name } = await database.getFirst('SELECT name FROM photoDirectory');
      const directoryUri = files.joinPath(files.documentDirectoryUri, name);
      const uris = (await files.listNames(directoryUri)).map(name =>
        files.joinPath(directoryUri, name),
      );
      files.deleteFile(uris[0]);
      files.writeFile(uris[1], 'damaged');
    });
    await startBackup(helpers);
  }),
  defineScene('exported', 'Last backup made today', startBackup),
  defineScene('export-no-space', 'enough storage', async helpers => {
    await helpers.services.evaluate(({ faults }) => (faults.isDiskFull = true));
    await startBackup(helpers);
  }),
  defineScene('status-error', 'Try again', undefined, {
    prepare: ({ faults }) => (faults.failingReadPattern = /FROM backupState/),
  }),
  defineScene('inspect-progress', 'Opening the backup', pickArchive, {
    prepare: ({ faults }) => (faults.pendingReadPattern = /quick_check/),
  }),
  defineScene('confirm', 'Restore backup?', pickArchive),
  defineScene('restore-progress', 'Saving your records', async helpers => {
    await helpers.services.evaluate(({ database }) => {
      database.runTransaction = () => new Promise(() => {});
    });
    await startRestore(helpers);
  }),
  defineScene('damaged-photo', 'can’t be restored', helpers =>
    startRestore(helpers, damageFirstPhoto()),
  ),
  defineScene('truncated-file', 'incomplete', helpers =>
    pickArchive(helpers, FIXTURE.subarray(0, 900)),
  ),
  defineScene('restored', 'José Ortega', async helpers => {
    await startRestore(helpers);
    await helpers.waitForText('Backup restored');
  }),
  ...['first-launch', 'damaged'].map(scenario => ({
    name: `confirm-${scenario}`,
    scenario,
    async run(_page, helpers) {
      await pickArchive(helpers);
      await helpers.waitForText('Restore backup?');
    },
  })),
  {
    name: 'reminder',
    prepare: ({ database }) => database.run("UPDATE backupState SET reminderDate = '2027-01-10'"),
    run: (_page, { waitForText }) => waitForText('Make a backup'),
  },
];
