export const scanStandIns = { services: {}, testHooks: {} };
