export const intakeStandIns = { services: {}, testHooks: {} };
