import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { authenticator } from '../../device/authenticator';

jest.mock('expo-local-authentication', () => ({
    ...jest.requireActual('expo-local-authentication'),
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
}));

test.each([
    [{ success: true }, 'SECRET', 'success'],
    [{ success: false, error: 'user_cancel' }, 'SECRET', 'failed'],
    [{ success: false, error: 'passcode_not_set' }, 'NONE', 'noPasscode'],
    [{ success: false, error: 'not_enrolled' }, 'NONE', 'noPasscode'],
    [{ success: false, error: 'not_enrolled' }, 'SECRET', 'failed'],
    [{ success: false, error: 'unknown: -1000' }, 'NONE', 'failed'],
])('the native reply %j at security level %s gives %s', async (nativeReply, levelName, expectedResult) => {
    authenticateAsync.mockResolvedValue(nativeReply);
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);

    expect(await authenticator.authenticate('Unlock')).toBe(expectedResult);
});
