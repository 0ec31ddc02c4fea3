import { fileURLToPath } from 'node:url';

const getFixturePath = name =>
  fileURLToPath(new URL(`../../fixtures/import/${name}`, import.meta.url));

const createCsvFile = (name, lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

const MIXED_FILE = createCsvFile('customers 2026.csv', [
  'Client,Cell,E-mail,Address,Last service,Boiler,Paid,Notes',
  'Alma Novak,(312) 555-0161,alma@example.com,18 Cedar St,03/04/2026,Combi,Yes,Key under the pot',
  'Ben Okoye,(773) 555-0162,,301 Lake St,05/11/2026,,Yes,',
  'Ben Okoye,773-555-0162,,12 Grove Ave,,,,',
  'Dana Whitfield,(312) 555-0104,,,,,,',
  'The Westminster Gardens Residents and Leaseholders Association of North Oak Park,,office@example.com,,,,,',
  ',,,44 Elm St,,Tankless,No,',
]);

const LARGE_FILE = createCsvFile('all customers.csv', [
  'Name,Phone',
  ...Array.from({ length: 20_000 }, (_, index) => `Customer ${index},+1 312 ${2_000_000 + index}`),
]);

async function openImportExport({ openTab, press }) {
  await openTab('Settings');
  await press('Import and export');
}

async function chooseFile(helpers, file) {
  await openImportExport(helpers);
  await helpers.chooseFiles('From a CSV file', file);
}

/** Returns a scene that chooses `file` and presses `controls`, each the arguments of `press`. */
function createFileScene(name, { file = MIXED_FILE, controls = [], text, ...options }) {
  return {
    name,
    ...options,
    async run(_page, helpers) {
      await chooseFile(helpers, file);
      for (const control of controls) {
        await helpers.press(...control);
      }
      await helpers.waitForText(text);
    },
  };
}

function createContactsScene(name, { controls = [], text, prepare }) {
  return {
    name,
    scenario: 'empty',
    prepare,
    async run(_page, { press, waitForText }) {
      for (const control of [['Import customers'], ['From your contacts'], ...controls]) {
        await press(...control);
      }
      await waitForText(text);
    },
  };
}

const TICK_DATES = ['Add last service dates', 'checkbox'];
const IMPORT = [/^Import \d/];

export const scenes = [
  { name: 'sources', scenario: 'empty', run: (_page, { press }) => press('Import customers') },
  { name: 'import-and-export', run: (_page, helpers) => openImportExport(helpers) },
  {
    name: 'export-empty',
    scenario: 'empty',
    async run(_page, helpers) {
      await openImportExport(helpers);
      await helpers.press('Export customers');
      await helpers.waitForText('no customers to export');
    },
  },
  createFileScene('file-reading', {
    prepare: ({ faults }) => {
      faults.pendingReadPattern = /SELECT sortName, phone/;
    },
    text: 'Reading your list',
  }),
  createFileScene('file-not-utf8', {
    file: getFixturePath('outlook-desktop-cp1252.csv'),
    text: 'CSV UTF-8”, and choose',
  }),
  createFileScene('file-new', { text: 'Alma Novak' }),
  createFileScene('file-already-here', { controls: [['Already here', 'radio']], text: 'Left as' }),
  createFileScene('file-nobody-new', {
    file: createCsvFile('again.csv', ['Name,Phone', 'Dana Whitfield,312-555-0104']),
    text: 'Nobody new to import',
  }),
  createFileScene('file-skipped', { controls: [['Skipped', 'radio']], text: 'These can’t' }),
  createFileScene('file-columns', { controls: [['Check columns']], text: 'Tap a column' }),
  createFileScene('file-field', { controls: [['Check columns'], ['Boiler']], text: 'What is in' }),
  createFileScene('file-date-order', { controls: [TICK_DATES], text: 'Which date is' }),
  createFileScene('importing', { file: LARGE_FILE, controls: [IMPORT], text: 'Importing…' }),
  {
    name: 'import-failed',
    async run(_page, helpers) {
      await chooseFile(helpers, MIXED_FILE);
      await helpers.waitForText('Check columns');
      await helpers.services.evaluate(({ faults }) => {
        faults.isDiskFull = true;
      });
      await helpers.press(...IMPORT);
      await helpers.waitForText('out of storage');
    },
  },
  createFileScene('result', { controls: [TICK_DATES, ['April 3'], IMPORT], text: 'added' }),
  createFileScene('undo', { controls: [IMPORT, ['Undo import']], text: 'Undo this import?' }),
  createFileScene('undone', {
    controls: [IMPORT, ['Undo import'], ['Remove']],
    text: 'Import undone',
  }),
  createContactsScene('contacts', { controls: [['Colette', 'checkbox']], text: 'Import 1' }),
  createContactsScene('contacts-discard', {
    controls: [['Colette', 'checkbox'], ['Back']],
    text: 'Discard your changes?',
  }),
  createContactsScene('contacts-limited', {
    prepare: ({ contacts }) => {
      contacts.access = 'limited';
    },
    text: 'Share more contacts',
  }),
  createContactsScene('contacts-denied', {
    prepare: ({ contacts }) => {
      contacts.access = 'denied';
    },
    text: 'Contacts access is off',
  }),
  createContactsScene('contacts-empty', {
    prepare: ({ contacts }) => {
      contacts.entries = [];
    },
    text: 'No contacts on this phone',
  }),
];
