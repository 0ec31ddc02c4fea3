import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { after, before, test } from 'node:test';
import { launchChromium } from './support/launchChromium.js';

const PAGE_HTML = fs.readFileSync(new URL('../../square-redirect/index.html', import.meta.url));

const server = http.createServer((request, response) =>
  response.writeHead(200, { 'Content-Type': 'text/html' }).end(PAGE_HTML),
);
let browser;

before(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  browser = await launchChromium();
});
after(async () => {
  await browser.close();
  server.close();
});

/** Opens the page with `urlSuffix`, and resolves with the URLs that it navigates and links to. */
async function openRedirectPage(urlSuffix) {
  const page = await browser.newPage();
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  const navigation = once(session, 'Page.frameRequestedNavigation');
  await page.goto(`http://127.0.0.1:${server.address().port}/${urlSuffix}`, {
    waitUntil: 'commit',
  });
  const [{ url: navigationUrl }] = await navigation;
  const linkUrl = await page.getByRole('link', { name: 'Return to Vanbook' }).getAttribute('href');
  await page.close();
  return { navigationUrl, linkUrl };
}

for (const [title, urlSuffix, expectedQuery] of [
  ['a code, without the fragment', '?code=a%2Bb&state=s#_=_', '?code=a%2Bb&state=s'],
  ['a denial', '?error=access_denied&state=s', '?error=access_denied&state=s'],
  ['no query', '', ''],
  ['another address in the query', '?redirect_uri=//127.0.0.1/x', '?redirect_uri=//127.0.0.1/x'],
  ['markup in the query, as text', '?state="><b>x</b>', '?state=%22%3E%3Cb%3Ex%3C/b%3E'],
]) {
  test(`the redirect page forwards ${title} to the app`, async () => {
    const expectedUrl = `vanbook://square-auth${expectedQuery}`;

    assert.deepEqual(await openRedirectPage(urlSuffix), {
      navigationUrl: expectedUrl,
      linkUrl: expectedUrl,
    });
  });
}
