export const exportStandIns = { services: {}, testHooks: {} };
