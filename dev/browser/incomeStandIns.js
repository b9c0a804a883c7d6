export const incomeStandIns = { services: {}, testHooks: {} };
