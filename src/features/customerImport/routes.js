export const CUSTOMER_IMPORT_ROUTES = [];
