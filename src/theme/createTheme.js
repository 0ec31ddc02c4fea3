import palettes from './colors.json';
import { createTypography, getFontScale } from './typography';

export const THEME_NAMES = Object.keys(palettes);

function createColors(themeName) {
  const palette = palettes[themeName];
  return {
    ...palette,
    onDanger: palette.surface,
    onSuccess: palette.surface,
    // The panel is dark in every theme.
    dangerOnPanel: palettes.dark.danger,
    warningOnPanel: palettes.dark.warning,
    accentOnPanel: palettes.dark.accent,
    // The camera and the photo viewer are black in every theme.
    media: palettes.contrast.panel,
    onMedia: palettes.contrast.onPanel,
    mediaScrim: palettes.contrast.scrim,
  };
}

export function createTheme(themeName, fontName) {
  const colors = createColors(themeName);
  const isHighContrast = themeName === 'contrast';
  const borderWidth = isHighContrast ? 2 : 1;

  // High contrast has white containers, so a tinted shape gets an outline in its place.
  function createTone(color, backgroundColor) {
    const outline = isHighContrast ? { borderWidth, borderColor: color } : {};
    return { color, container: { backgroundColor, ...outline } };
  }

  return {
    isDark: themeName === 'dark',
    isHighContrast,
    colors,
    borderWidth,
    fontScale: getFontScale(fontName),
    typography: createTypography(fontName),
    /** The fill and border of cards, chips and round buttons. */
    surface: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth },
    tones: {
      accent: createTone(colors.accent, colors.accentContainer),
      danger: createTone(colors.danger, colors.dangerContainer),
      warning: createTone(colors.warning, colors.warningContainer),
      success: createTone(colors.success, colors.successContainer),
      neutral: createTone(colors.textMuted, colors.background),
    },
  };
}
