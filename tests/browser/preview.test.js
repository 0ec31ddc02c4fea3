import assert from 'node:assert/strict';
import { testInBrowser } from './support/testInBrowser.js';

testInBrowser(
  'a desktop window shows the app in a phone frame with the reset notice',
  {},
  async (page, { waitForText }) => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await page.reload();

    await waitForText('It resets on reload');
    const tabBar = page.frameLocator('iframe').getByRole('tablist');
    assert.equal((await tabBar.boundingBox()).width, 390);
  },
);

testInBrowser(
  'the safe area keeps the tabs above the home indicator',
  {},
  async (page, { getControl }) => {
    const { y, height } = await getControl('Customers', 'tab').boundingBox();

    assert.equal(page.viewportSize().height - (y + height), 34);
  },
);
