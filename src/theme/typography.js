const SANS_FACES = {
  display: { fontFamily: 'Montserrat_700Bold' },
  emphasis: { fontFamily: 'Montserrat_600SemiBold' },
  regular: { fontWeight: '400' },
  strong: { fontWeight: '600' },
};

const SERIF_FACES = {
  display: { fontFamily: 'Lora_700Bold' },
  emphasis: { fontFamily: 'Lora_700Bold' },
  regular: { fontFamily: 'Lora_400Regular' },
  strong: { fontFamily: 'Lora_700Bold' },
};

const FONT_OPTIONS = {
  system: { faces: SANS_FACES, scale: 1 },
  serif: { faces: SERIF_FACES, scale: 1 },
  large: { faces: SANS_FACES, scale: 1.25 },
};

const TEXT_VARIANTS = {
  title: { face: 'display', fontSize: 28, lineHeight: 35 },
  heading: { face: 'display', fontSize: 22, lineHeight: 28 },
  section: { face: 'display', fontSize: 16, lineHeight: 22 },
  name: { face: 'emphasis', fontSize: 16, lineHeight: 22 },
  nameSmall: { face: 'emphasis', fontSize: 14, lineHeight: 20 },
  body: { face: 'regular', fontSize: 16, lineHeight: 23 },
  bodyStrong: { face: 'strong', fontSize: 16, lineHeight: 23 },
  detail: { face: 'regular', fontSize: 14, lineHeight: 20 },
  detailStrong: { face: 'strong', fontSize: 14, lineHeight: 20 },
  caption: { face: 'regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { face: 'strong', fontSize: 13, lineHeight: 18 },
  // Only for tab labels and date tiles.
  tiny: { face: 'strong', fontSize: 12, lineHeight: 16 },
};

export const FONT_NAMES = Object.keys(FONT_OPTIONS);

export function getFontScale(fontName) {
  return FONT_OPTIONS[fontName].scale;
}

/** Returns a text style for each key of TEXT_VARIANTS. */
export function createTypography(fontName) {
  const { faces, scale } = FONT_OPTIONS[fontName];
  return Object.fromEntries(
    Object.entries(TEXT_VARIANTS).map(([variant, { face, fontSize, lineHeight }]) => [
      variant,
      { ...faces[face], fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) },
    ]),
  );
}
