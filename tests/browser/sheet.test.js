import { testInBrowser } from './support/testInBrowser.js';

testInBrowser(
  'closes a sheet when its handle is dragged down',
  { scenario: 'empty' },
  async (page, { press, fill }) => {
    await press('Add customer');
    await fill('First name', 'Ada');
    await press('Close');
    const sheet = page.getByRole('dialog');
    await sheet.hover({ position: { x: 195, y: 12 } });
    const { y } = await sheet.boundingBox();

    await page.mouse.down();
    await page.mouse.move(195, y + 150, { steps: 10 });
    await page.mouse.up();

    await sheet.waitFor({ state: 'detached' });
  },
);

testInBrowser(
  'closes a sheet when its scrim is pressed',
  { scenario: 'empty' },
  async (page, { press, fill }) => {
    await press('Add customer');
    await fill('First name', 'Ada');
    await press('Close');

    await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 195, y: 100 } });

    await page.getByRole('dialog').waitFor({ state: 'detached' });
  },
);
