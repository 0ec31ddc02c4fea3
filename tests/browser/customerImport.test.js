import assert from 'node:assert/strict';
import { fileURLToPath } from 'node:url';
import { testInBrowser } from './support/testInBrowser.js';

const OUTLOOK_FILE_PATH = fileURLToPath(
  new URL('../fixtures/import/outlook-web-bom.csv', import.meta.url),
);

testInBrowser(
  'a customer from an imported Outlook file is found by search',
  { scenario: 'empty' },
  async (_page, { chooseFiles, fill, getControl, press, waitForText }) => {
    await press('Import customers');
    await chooseFiles('From a CSV file', OUTLOOK_FILE_PATH);
    await press('Import 3 customers');
    await press('See customers');
    await getControl('Pat O’Brien').waitFor();

    await fill('Search', 'munoz');
    await getControl('Pat O’Brien').waitFor({ state: 'hidden' });

    assert.match(await getControl('José Muñoz').innerText(), /\(312\) 555-0101/);
    await press('José Muñoz');
    await waitForText('Filter 16x25x1"');
  },
);
