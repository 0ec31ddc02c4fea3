const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/** The device, theme and font of each screenshot variant, by name. */
export const VARIANTS = Object.fromEntries(
  ['light', 'dark', 'contrast'].flatMap(theme => [
    [theme, { ...LARGE_PHONE, theme, font: 'system' }],
    [`${theme}-small`, { ...SMALL_PHONE, theme, font: 'large' }],
  ]),
);
