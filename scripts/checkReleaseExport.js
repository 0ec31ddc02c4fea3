// Usage: node scripts/checkReleaseExport.js <releaseDirectory>
// The directory is the output of `expo export --dump-assetmap --source-maps` for Android and iOS.
import fs from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_HERMES_BYTE_COUNT = 6_500_000;
const FONT_TYPES = ['ttf', 'otf'];
const TYPOGRAPHY_PATH = path.resolve(import.meta.dirname, '../src/theme/typography.js');

// A source path is relative to the repository root. The last two are Metro's virtual modules.
const RELEASE_SOURCE_PREFIXES = ['/index.js', '/src/', '/node_modules/', '\0', '__prelude__'];

const [releaseDirectory] = process.argv.slice(2);

const readJson = filePath => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function getBundlePath(platform) {
  const { fileMetadata } = readJson(path.join(releaseDirectory, 'metadata.json'));
  return path.join(releaseDirectory, fileMetadata[platform].bundle);
}

function listSourceProblems(platform) {
  const { sources } = readJson(`${getBundlePath(platform)}.map`);
  return sources
    .filter(source => !RELEASE_SOURCE_PREFIXES.some(prefix => source.startsWith(prefix)))
    .map(source => `The ${platform} bundle contains ${source}, which is not release code`);
}

function listSizeProblems(platform) {
  const bundlePath = getBundlePath(platform);
  const byteCount = fs.statSync(bundlePath).size;
  const summary = `The ${platform} bundle has ${byteCount} bytes`;
  console.log(summary);
  return bundlePath.endsWith('.hbc') && byteCount > MAX_HERMES_BYTE_COUNT
    ? [`${summary}, over MAX_HERMES_BYTE_COUNT ${MAX_HERMES_BYTE_COUNT}`]
    : [];
}

function listFontProblems() {
  const typographySource = fs.readFileSync(TYPOGRAPHY_PATH, 'utf8');
  return Object.values(readJson(path.join(releaseDirectory, 'assetmap.json')))
    .filter(({ type }) => FONT_TYPES.includes(type))
    .filter(({ name }) => !typographySource.includes(`'${name}'`))
    .map(({ name }) => `Font ${name} is exported, but src/theme/typography.js does not use it`);
}

const problems = [
  ...PLATFORMS.flatMap(listSourceProblems),
  ...PLATFORMS.flatMap(listSizeProblems),
  ...listFontProblems(),
];
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
