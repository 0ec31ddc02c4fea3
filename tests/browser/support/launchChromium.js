import fs from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable() {
  return process.env.PATH.split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)))
    .find(candidate => fs.existsSync(candidate));
}

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable();
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return chromium.launch({ executablePath, args: ['--js-flags=--expose-gc'] });
}
