export const GUTTER = 16;
export const CARD_GAP = 12;
export const CARD_RADIUS = 16;
export const FIELD_RADIUS = 12;
export const PILL_RADIUS = 999;
export const BUTTON_HEIGHT = 54;
export const MIN_TARGET_SIZE = 48;
