export const SQUARE_SCHEMA = '';
