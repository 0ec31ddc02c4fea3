import assert from 'node:assert/strict';
import { testInBrowser } from './support/testInBrowser.js';

const CUSTOMER_FILE = {
  name: 'customers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    'Client,Cell,Last service date\nDana Whitfield,312-555-0104,2026-06-15\nTom Kowalski,708-555-0131,2026-12-01\n',
  ),
};

async function setUpAndImport({ press, chooseFiles }) {
  await press('Plumbing', 'radio');
  await press('Continue');
  await press('Start using Vanbook');
  await press('Import customers');
  await chooseFiles('From a CSV file', CUSTOMER_FILE);
  await press('Add last service dates', 'checkbox');
  await press('Import 2 customers');
  await press('See customers');
}

async function addUnknownCaller({ press, fill }) {
  await fill('Search', '773 555 0199');
  await press('Add “773 555 0199”');
  await fill('First name', 'Sam');
  await press('Save customer');
}

async function logInterruptedJob(page, { press, fill, chooseFiles }) {
  await press('New service note');
  await press('Water heater service', 'radio');
  await fill('Job details', 'Anode half gone.');
  const buffer = await page.screenshot();
  await chooseFiles('Gallery', { name: 'job.png', mimeType: 'image/png', buffer });
  await press('Close');
  await press('Keep as draft');
  await press('Resume unfinished');
  await press('Save note');
  await press('Back');
}

async function logOverdueJob({ press, openTab }) {
  await openTab('Due');
  await press('Actions for Dana Whitfield');
  await press('Log job');
  await press('Save note');
  await press('Back');
}

async function linkSquare({ press, openTab }) {
  await openTab('Settings');
  await press('Square');
  await press('Connect Square');
  await press(/^Confirm (?!all)/);
  await press('Back');
}

/** Resolves with the path of the downloaded backup. */
async function makeBackup(page, { press }) {
  await press('Backup and restore');
  const [download] = await Promise.all([page.waitForEvent('download'), press('Back up now')]);
  return download.path();
}

testInBrowser(
  'a first week of work is restored onto an empty install',
  { scenario: 'first-launch' },
  async (page, helpers) => {
    const { press, fill, chooseFiles, getControl } = helpers;
    await setUpAndImport(helpers);
    await addUnknownCaller(helpers);
    await logInterruptedJob(page, helpers);
    await logOverdueJob(helpers);
    await linkSquare(helpers);
    const backupPath = await makeBackup(page, helpers);

    await page.reload();
    await chooseFiles('Restore from a backup', backupPath);
    await press('Replace and restore');

    await helpers.waitForText('3 customers');
    await fill('Search', 'anode');
    assert.match(await getControl('Water heater service, Sam').innerText(), /Anode half gone/);
  },
);
