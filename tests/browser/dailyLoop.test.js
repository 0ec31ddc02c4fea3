import assert from 'node:assert/strict';
import { testInBrowser } from './support/testInBrowser.js';

/** Returns an image file with the page's own pixels: 780 × 1688. */
async function createImageFile(page, type) {
  return {
    name: `job.${type}`,
    mimeType: `image/${type}`,
    buffer: await page.screenshot({ type }),
  };
}

async function getDecodedHeight(imageLocator) {
  return imageLocator.evaluate(async image => {
    await image.decode();
    return image.naturalHeight;
  });
}

testInBrowser(
  'the daily loop: set up a trade, add a customer, log a job with photos, find it on Due',
  { scenario: 'first-launch' },
  async (page, { press, fill, chooseFiles, getControl, openTab }) => {
    await press('Plumbing', 'radio');
    await press('Continue');
    await press('Start using Vanbook');

    await press('Add customer');
    await fill('First name', 'Dana');
    await fill('Last name', 'Whitfield');
    await fill('Phone', '(312) 555-0104');
    await press('Save customer');

    await press('New service note');
    await press('Drain maintenance', 'radio');
    await press('Check flow at each fixture', 'checkbox');
    await press('Cable or jet the line', 'checkbox');
    await chooseFiles('Gallery', [
      await createImageFile(page, 'png'),
      await createImageFile(page, 'jpeg'),
    ]);
    await press('Save note');

    const historyRow = getControl(/^Drain maintenance, .*2 photos, 2 of 4/);
    assert.equal(await getDecodedHeight(historyRow.locator('img')), 1600);

    await press('Back');
    await openTab('Due');
    await getControl('Dana Whitfield, Drain maintenance, due Jul 9').waitFor();
  },
);
