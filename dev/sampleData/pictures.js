export const PICTURE_SIZE = { width: 1200, height: 900 };

const COPPER = ['#6e3517', '#c2703d', '#f3b98c'];
const PVC = ['#8d959b', '#dde1e2', '#ffffff'];
const IRON = ['#14181c', '#363d44', '#6b757e'];
const BRASS = ['#6b4e12', '#c39a35', '#f5df94'];

const drawRectangle = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const drawCircle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const drawStroke = (path, width, color, attributes = '') =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linejoin="round" ${attributes}/>`;

const drawPipe = (path, width, [shade, base, highlight]) =>
  drawStroke(path, width, '#0003', 'transform="translate(5 6)"') +
  drawStroke(path, width, shade) +
  drawStroke(path, width * 0.76, base) +
  drawStroke(path, width * 0.16, highlight, `transform="translate(${-width / 7} ${-width / 7})"`);

function drawWall(fill, jointColor, tileWidth, tileHeight) {
  const joints = `M0 0H${tileWidth}M0 ${tileHeight}H${tileWidth}M0 0V${tileHeight}M${tileWidth / 2} ${tileHeight}v${tileHeight}`;
  return `<pattern id="wall" width="${tileWidth}" height="${tileHeight * 2}" patternUnits="userSpaceOnUse">
    ${drawRectangle(0, 0, tileWidth, tileHeight * 2, fill)}${drawStroke(joints, 2, jointColor)}
  </pattern>${drawRectangle(0, 0, 400, 300, 'url(#wall)')}`;
}

const drawValve = (x, y, handleColor) =>
  drawPipe(`M${x - 20} ${y}h40`, 32, BRASS) +
  drawPipe(`M${x} ${y - 14}v-16`, 10, BRASS) +
  drawRectangle(x - 8, y - 38, 62, 11, handleColor, 5);

const DRAWINGS = {
  trap: [
    drawWall('#7f9fae', '#a9c2cc', 80, 40),
    drawPipe('M70 300V120Q70 70 110 40', 9, COPPER),
    drawPipe('M170 40V195a42 42 0 0 0 84 0V170q0 -30 30 -30H400', 32, PVC),
    ...['M170 92v16', 'M170 176v18', 'M254 176v18', 'M340 140h16'].map(path =>
      drawPipe(path, 44, PVC),
    ),
    '<path d="M30 0H310Q300 62 230 62H110Q40 62 30 0" fill="url(#steel)"/>',
  ],
  heater: [
    drawWall('#a98468', '#c4a68d', 56, 22),
    drawRectangle(0, 262, 400, 38, '#6d6a66'),
    drawPipe('M165 80V34H0', 10, COPPER),
    drawPipe('M235 80V34H400', 10, COPPER),
    drawPipe('M200 80V0', 26, PVC),
    drawPipe('M260 112h28V255', 8, COPPER),
    drawRectangle(135, 70, 130, 210, 'url(#steel)', 18),
    drawRectangle(160, 112, 44, 58, '#f4cf3f', 2),
    drawStroke('M166 124h32M166 136h24M166 148h32M166 158h18', 3, '#3a3320'),
    drawRectangle(180, 218, 42, 34, '#2b3138', 4),
    drawCircle(201, 235, 9, '#d0402f'),
  ],
  gauge: [
    drawWall('#3f5f74', '#4f7288', 130, 62),
    drawPipe('M0 252H400', 30, COPPER),
    drawPipe('M200 190V250', 22, BRASS),
    drawPipe('M168 252h64', 40, BRASS),
    drawCircle(205, 126, 88, '#0003'),
    drawCircle(200, 120, 88, 'url(#steel)'),
    drawCircle(200, 120, 77, '#fbfaf5'),
    drawStroke('M155 165A64 64 0 1 1 245 165', 10, '#222', 'stroke-dasharray="2 13"'),
    drawStroke('M243 89A53 53 0 0 1 238 157', 6, '#d0402f'),
    drawStroke('M204 134L184 66', 4, '#222'),
    drawCircle(200, 120, 8, '#222'),
    '<text x="200" y="168" text-anchor="middle" font-family="sans-serif" font-size="15">PSI</text>',
  ],
  backflow: [
    drawWall('#6f927c', '#89a995', 110, 50),
    drawPipe('M40 300V175q0 -25 25 -25H335q25 0 25 25V300', 22, COPPER),
    ...['M172 150l-14 -52', 'M232 150l-14 -52', 'M200 150v62'].map(path =>
      drawPipe(path, 32, BRASS),
    ),
    drawPipe('M140 150H260', 48, BRASS),
    drawValve(92, 150, '#1f62b5'),
    drawValve(300, 150, '#1f62b5'),
    drawStroke('M250 170l8 30', 1.5, '#eee'),
    drawRectangle(244, 198, 32, 46, '#f4cf3f', 4),
  ],
  sump: [
    drawWall('#9aa0a3', '#b3b8ba', 120, 56),
    drawRectangle(0, 150, 400, 150, '#6f7274'),
    '<ellipse cx="200" cy="228" rx="128" ry="54" fill="#1d2226"/>',
    '<ellipse cx="200" cy="242" rx="108" ry="37" fill="#35606f"/>',
    drawPipe('M236 244V56q0 -22 22 -22H400', 20, PVC),
    drawPipe('M236 96v40', 29, IRON),
    drawStroke('M180 190C170 110 90 150 84 76', 4, '#15181b'),
    drawRectangle(70, 46, 28, 40, '#eeeae0', 3),
    drawRectangle(152, 184, 62, 68, '#1f7a62', 16),
    drawCircle(130, 236, 14, '#e8892b'),
  ],
  cleanout: [
    drawWall('#b9a58a', '#cdbca4', 120, 56),
    drawRectangle(0, 250, 400, 50, '#77716a'),
    drawPipe('M140 0V268', 58, IRON),
    drawPipe('M140 205L226 128', 48, IRON),
    ...['M140 56v24', 'M140 236v24'].map(path => drawPipe(path, 74, IRON)),
    drawPipe('M218 135l16 -14', 60, BRASS),
    drawPipe('M234 121C290 70 350 130 326 226', 6, PVC),
    drawCircle(322, 240, 46, '#b5352a'),
    drawCircle(322, 240, 30, '#7d2019'),
    drawCircle(322, 240, 10, 'url(#steel)'),
  ],
};

function buildPictureUrl(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="${PICTURE_SIZE.width}" height="${PICTURE_SIZE.height}">
    <linearGradient id="steel">
      <stop stop-color="#8c969e"/><stop offset=".35" stop-color="#f1f4f6"/><stop offset="1" stop-color="#737d86"/>
    </linearGradient>
    <radialGradient id="vignette" r=".75">
      <stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".45"/>
    </radialGradient>
    ${shapes.join('')}${drawRectangle(0, 0, 400, 300, 'url(#vignette)')}
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** SVG data URLs of job pictures, by picture name. */
export const PICTURE_URLS = Object.fromEntries(
  Object.entries(DRAWINGS).map(([name, shapes]) => [name, buildPictureUrl(shapes)]),
);
