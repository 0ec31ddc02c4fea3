import { testInBrowser } from './support/testInBrowser.js';

async function openViewer({ openCustomer, press, waitForText }) {
  await openCustomer('Dana');
  await press(/^Drain maintenance, .* 3 photos/);
  await press('Photo 1');
  await waitForText('Photo 1 of 3');
}

testInBrowser('a swipe shows the next photo', { scenario: 'sample' }, async (page, helpers) => {
  await openViewer(helpers);
  await page.getByTestId('root').click({ trial: true });
  const { width, height } = page.viewportSize();

  await page.mouse.move(width - 20, height / 2);
  await page.mouse.down();
  await page.mouse.move(20, height / 2, { steps: 10 });
  await page.mouse.up();

  await helpers.waitForText('Photo 2 of 3');
});

testInBrowser('a pinch enlarges the photo', { scenario: 'sample' }, async (page, helpers) => {
  await openViewer(helpers);
  await page.getByTestId('root').click({ trial: true });
  const { width, height } = page.viewportSize();
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, offsets) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: width / 2 + offset, y: height / 2 })),
    });

  await touch('touchStart', [-30, 30]);
  for (let offset = 40; offset <= 150; offset += 10) {
    await touch('touchMove', [-offset, offset]);
  }
  await touch('touchEnd', []);

  await page.waitForFunction(
    minimumWidth =>
      [...document.images].some(image => image.getBoundingClientRect().width > minimumWidth),
    1.5 * width,
  );
});
