import { launchChromium } from './launchChromium.js';
import { createPageHelpers } from './pageHelpers.js';
import { findAccessibilityProblems, watchPageProblems } from './pageProblems.js';
import { servePreview } from './previewServer.js';
import { VARIANTS } from './variants.js';

const TODAY = '2027-01-10';
const ACTION_TIMEOUT_MS = 15_000;
const LOAD_TIMEOUT_MS = 180_000;

async function openPhonePage(browser, { viewport, insets }) {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

/** Serves the preview that buildPreview(mode) exported, and launches Chromium. */
export async function startBrowser(mode = 'development') {
  const browser = await launchChromium();
  const server = await servePreview(mode);

  /**
   * Opens the preview and resolves once the app has been handed its services. `prepare(services)`
   * runs in the page before the app starts, so it cannot refer to variables of its module.
   * `initScript()` runs there before the bundle loads.
   */
  async function openPreview({
    scenario = 'sample',
    query,
    prepare,
    initScript,
    variantName = 'light',
  } = {}) {
    const { theme, font, ...device } = VARIANTS[variantName];
    const page = await openPhonePage(browser, device);
    const problems = await watchPageProblems(page, server.origin);
    // A development bundle connects to Metro's sockets, which a static server does not have.
    await page.routeWebSocket(
      url => url.host === new URL(server.origin).host,
      () => {},
    );
    if (initScript) {
      await page.addInitScript(initScript);
    }
    if (prepare) {
      // The object literal accepts method syntax, which is not an expression on its own.
      const isMethod = /^(async )?prepare\(/.test(String(prepare));
      const source = isMethod ? `({ ${prepare} }).prepare` : prepare;
      await page.addInitScript(`window.prepareVanbookServices = ${source}`);
    }

    const parameters = new URLSearchParams({ scenario, theme, font, today: TODAY, ...query });
    const startupError = new Promise((_, reject) => page.once('pageerror', reject));
    await Promise.race([
      startupError,
      page.goto(`${server.origin}/?${parameters}`, { timeout: LOAD_TIMEOUT_MS }).then(() =>
        page.waitForFunction(() => window.vanbookServices && document.body.innerText, null, {
          timeout: LOAD_TIMEOUT_MS,
        }),
      ),
    ]);

    return {
      page,
      helpers: await createPageHelpers(page),
      listProblems: async () => [...problems, ...(await findAccessibilityProblems(page))],
    };
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { browser, openPreview, close };
}
