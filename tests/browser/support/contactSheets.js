import fs from 'node:fs';
import path from 'node:path';

const SCREENS_PER_SHEET = 5;

function buildSheetHtml(imagePaths, width) {
  const figures = imagePaths.map(
    imagePath => `<figure style="margin: 0; width: ${width}px">
      <figcaption style="padding-bottom: 6px">${path.parse(imagePath).name}</figcaption>
      <img width="${width}" style="border-radius: 14px"
        src="data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}">
    </figure>`,
  );
  return `<main style="display: inline-flex; align-items: end; gap: 12px; padding: 12px;
    background: #c9c5ba; font: 600 15px sans-serif">${figures.join('')}</main>`;
}

/** Writes `imagePaths` side by side to `${pathPrefix}-1.png` and so on, and returns those paths. */
export async function writeContactSheets(browser, imagePaths, { pathPrefix, width }) {
  const page = await browser.newPage({ viewport: { width: 2100, height: 1000 } });
  const sheetPaths = [];
  for (let start = 0; start < imagePaths.length; start += SCREENS_PER_SHEET) {
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setContent(
      buildSheetHtml(imagePaths.slice(start, start + SCREENS_PER_SHEET), width),
    );
    await page.locator('main').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
