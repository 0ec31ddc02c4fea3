import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { launchChromium } from './support/launchChromium.js';
import { findAccessibilityProblems, watchPageProblems } from './support/pageProblems.js';
import { servePreview } from './support/previewServer.js';

let browser;
let server;
let otherServer;

before(async () => {
  browser = await launchChromium();
  server = await servePreview('development');
  otherServer = await servePreview('development');
});

after(async () => {
  await browser.close();
  server.close();
  otherServer.close();
});

async function listProblems(html) {
  const page = await browser.newPage();
  const problems = await watchPageProblems(page, server.origin);
  await page.setContent(html);
  return [...problems, ...(await findAccessibilityProblems(page))].join('\n');
}

const CASES = [
  ['a console warning', '<script>console.warn("stale key")</script>', /Console warning: stale key/],
  ['an uncaught error', '<script>throw new Error("broken")</script>', /Page error: .*broken/],
  ['a control without a role', '<div tabindex="0">Save</div>', /without a role: Save/],
  ['a control without a name', '<input>', /without a name/],
];

for (const [title, html, expectedPattern] of CASES) {
  test(`reports ${title}`, async () => {
    assert.match(await listProblems(html), expectedPattern);
  });
}

test('reports a request to another origin', async () => {
  const problems = await listProblems(`<img src="${otherServer.origin}/photo.jpg">`);

  assert.match(problems, /Request outside the preview server/);
});
