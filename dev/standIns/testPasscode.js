export const TEST_PASSCODE = '246810';
