export const SERVICE_TYPE_ROUTES = [];
