import { waitForQuietPage } from './waitForQuietPage.js';

// Marks the status bar and the home indicator, so that content under them is visible as a fault.
const SYSTEM_BARS_CSS = `
  body::before, body::after {
    position: fixed; z-index: 9999; mix-blend-mode: difference; pointer-events: none;
  }
  body::before {
    content: '9:41'; top: 0; left: 30px; color: white;
    font: 600 15px/env(safe-area-inset-top) Roboto, sans-serif;
  }
  body::after {
    content: ''; bottom: 8px; left: calc(50% - 67px); width: 134px;
    height: min(5px, env(safe-area-inset-bottom)); border-radius: 3px; background: white;
  }`;

/** Writes the screenshot, also when `scene.run` fails, and returns the scene's problems. */
export async function captureScene(session, scene, { variantName, imagePath }) {
  const { page, helpers, listProblems } = await session.openPreview({ ...scene, variantName });
  const runProblems = [];
  try {
    await scene.run?.(page, helpers);
  } catch (error) {
    runProblems.push(error.message);
  }
  await waitForQuietPage(page);
  await page.screenshot({ path: imagePath, style: SYSTEM_BARS_CSS });
  const problems = [...runProblems, ...(await listProblems())];
  await page.close();
  return problems;
}
