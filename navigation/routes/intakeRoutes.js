export const INTAKE_ROUTES = {};
