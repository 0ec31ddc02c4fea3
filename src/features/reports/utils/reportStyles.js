import palettes from '../../../theme/colors.json';

// A report is printed on white whatever the app's theme.
const colors = palettes.light;

// A photo row is an inline block, which pagination treats as one line of text and never splits.
// This does not rely on the web view's support for break-inside.
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body {
  font: 10.5pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding-bottom: 10pt;
  border-bottom: 2pt solid ${colors.primary};
}
h1 { font-size: 20pt; line-height: 1.2; }
.phone { margin-top: 2pt; color: ${colors.textMuted}; }
.title { flex: none; margin-left: 24pt; font-size: 12pt; font-weight: 700; color: ${colors.accent}; }

.summary { display: flex; margin-top: 18pt; }
.summary > div { flex: 1; }
.summary > div + div { margin-left: 16pt; }
dt { font-size: 8pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; color: ${colors.textMuted}; }
dd { white-space: pre-line; }
dt + dd { font-size: 13pt; font-weight: 700; line-height: 1.3; margin: 2pt 0; }

.due {
  margin-top: 16pt;
  padding: 9pt 12pt;
  border-radius: 6pt;
  background: ${colors.accentContainer};
  break-inside: avoid;
}

section { margin-top: 20pt; }
h2 {
  margin-bottom: 8pt;
  padding-bottom: 4pt;
  border-bottom: 0.75pt solid ${colors.border};
  font-size: 12pt;
  break-after: avoid;
}
li { position: relative; padding: 2pt 0 2pt 18pt; list-style: none; break-inside: avoid; }
li::before {
  content: '';
  position: absolute;
  top: 4pt;
  left: 3pt;
  width: 4pt;
  height: 8pt;
  border: solid ${colors.success};
  border-width: 0 1.5pt 1.5pt 0;
  transform: rotate(45deg);
}
.body { white-space: pre-wrap; }

.photos { orphans: 1; widows: 1; }
.photo-row { display: inline-block; width: 100%; margin-bottom: 8pt; vertical-align: top; }
figure { display: inline-block; width: 48.5%; vertical-align: top; }
figure + figure { margin-left: 3%; }
img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  object-fit: contain;
  border-radius: 4pt;
  background: ${colors.background};
}
figcaption { margin-top: 4pt; font-size: 9pt; line-height: 1.3; }
time { display: block; font-size: 8pt; color: ${colors.textMuted}; }
`;
