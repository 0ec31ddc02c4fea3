import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startBrowser } from './startBrowser.js';

let session;
before(async () => {
  session = await startBrowser();
});
after(() => session.close());

/** Defines a test that runs `run(page, helpers)` and fails on any page problem. */
export function testInBrowser(title, previewOptions, run) {
  test(title, async () => {
    const { page, helpers, listProblems } = await session.openPreview(previewOptions);
    try {
      await run(page, helpers);
      assert.deepEqual(await listProblems(), []);
    } finally {
      await page.close();
    }
  });
}
