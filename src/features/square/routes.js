export const SQUARE_ROUTES = [];
