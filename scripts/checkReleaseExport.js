// Usage: node scripts/checkReleaseExport.js <directory>
// <directory> is the output of `expo export --source-maps --dump-assetmap` for Android and iOS.
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_HERMES_BYTE_COUNT = 6_500_000;
const FONT_TYPES = ['ttf', 'otf'];
const TYPOGRAPHY_PATH = path.resolve(import.meta.dirname, '../src/theme/typography.js');

// A source path is relative to the repository root. Metro's virtual modules start with NUL.
const RELEASE_SOURCE_PREFIXES = ['/index.js', '/src/', '/node_modules/', '\0'];

const exportDirectory = process.argv[2];
const readJson = name => JSON.parse(fs.readFileSync(path.join(exportDirectory, name), 'utf8'));

function listSourceProblems(bundleName) {
  const { sources } = readJson(`${bundleName}.map`);
  return sources
    .filter(source => !RELEASE_SOURCE_PREFIXES.some(prefix => source.startsWith(prefix)))
    .map(source => `${bundleName} contains ${source}, which is not release code`);
}

function listSizeProblems(bundleName) {
  const byteCount = fs.statSync(path.join(exportDirectory, bundleName)).size;
  console.log(`${bundleName}: ${byteCount} bytes`);
  return bundleName.endsWith('.hbc') && byteCount > MAX_HERMES_BYTE_COUNT
    ? [`${bundleName} has ${byteCount} bytes, over MAX_HERMES_BYTE_COUNT ${MAX_HERMES_BYTE_COUNT}`]
    : [];
}

function listFontProblems() {
  const typographySource = fs.readFileSync(TYPOGRAPHY_PATH, 'utf8');
  return Object.values(readJson('assetmap.json'))
    .filter(
      ({ type, name }) => FONT_TYPES.includes(type) && !typographySource.includes(`'${name}'`),
    )
    .map(({ name }) => `Font ${name} is exported, but src/theme/typography.js does not use it`);
}

const { fileMetadata } = readJson('metadata.json');
const bundleNames = PLATFORMS.map(platform => fileMetadata[platform].bundle);
const problems = [
  ...bundleNames.flatMap(listSourceProblems),
  ...bundleNames.flatMap(listSizeProblems),
  ...listFontProblems(),
];
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
