export const budgetStandIns = { services: {}, testHooks: {} };
