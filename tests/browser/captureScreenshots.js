import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { captureScene } from './support/captureScene.js';
import { writeContactSheets } from './support/contactSheets.js';
import { buildPreview } from './support/previewServer.js';
import { startBrowser } from './support/startBrowser.js';
import { VARIANTS } from './support/variants.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');

const { values: options, positionals: filters } = parseArgs({
  options: {
    variant: { type: 'string' },
    'skip-build': { type: 'boolean' },
    production: { type: 'boolean' },
  },
  allowPositionals: true,
});

/** Returns `{ groupName, scenes }` per scene file. A filter is a prefix of "file/scene". */
async function loadSceneGroups() {
  const groups = [];
  for (const fileName of fs.readdirSync(path.join(import.meta.dirname, 'scenes'))) {
    const groupName = path.parse(fileName).name;
    const { scenes } = await import(`./scenes/${fileName}`);
    const isSelected = ({ name }) =>
      filters.length === 0 || filters.some(filter => `${groupName}/${name}`.startsWith(filter));
    groups.push({ groupName, scenes: scenes.filter(isSelected) });
  }
  return groups.filter(({ scenes }) => scenes.length > 0);
}

async function captureGroup(session, { groupName, scenes }, variantName) {
  const imagePaths = [];
  for (const scene of scenes) {
    const imagePath = path.join(OUTPUT_DIRECTORY, groupName, variantName, `${scene.name}.png`);
    fs.rmSync(imagePath, { force: true });
    const problems = await captureScene(session, scene, { variantName, imagePath }).catch(error => [
      error.stack,
    ]);
    if (problems.length > 0) {
      console.error(
        `FAILED ${groupName}/${scene.name} (${variantName})\n${[...new Set(problems)].join('\n')}\n`,
      );
      process.exitCode = 1;
    }
    imagePaths.push(imagePath);
  }
  const sheetPaths = await writeContactSheets(session.browser, imagePaths.filter(fs.existsSync), {
    pathPrefix: path.join(OUTPUT_DIRECTORY, `${groupName}-${variantName}`),
    width: VARIANTS[variantName].viewport.width,
  });
  sheetPaths.forEach(sheetPath => console.log(path.relative(process.cwd(), sheetPath)));
}

const variantNames = options.variant?.split(',') ?? Object.keys(VARIANTS);
if (!variantNames.every(name => name in VARIANTS)) {
  throw new RangeError(`--variant ${options.variant} is not among ${Object.keys(VARIANTS)}`);
}
const groups = await loadSceneGroups();
if (groups.length === 0) {
  throw new Error(`No scene matches filters ${filters}`);
}

const mode = options.production ? 'production' : 'development';
if (!options['skip-build']) {
  buildPreview(mode);
}
const session = await startBrowser(mode);
const pendingCaptures = groups.flatMap(group => variantNames.map(name => [group, name]));
async function runWorker() {
  while (pendingCaptures.length > 0) {
    await captureGroup(session, ...pendingCaptures.shift());
  }
}
await Promise.all(Array.from({ length: os.availableParallelism() }, runWorker)).finally(
  session.close,
);
