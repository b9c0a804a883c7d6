import Constants from 'expo-constants';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { mail } from '../../device/mail';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const DRAFT = {
    recipients: ['help@example.com'],
    subject: 'Unreadable slip',
    body: '<b>text</b>',
    attachmentUris: ['file:///cache/slip.jpg'],
};

beforeEach(() => {
    jest.clearAllMocks();
    Constants.expoConfig.extra = {};
});

test('opens the composer with a plain-text body and the attachment', async () => {
    isAvailableAsync.mockResolvedValue(true);

    await mail.presentComposer(DRAFT);

    expect(composeAsync).toHaveBeenCalledWith({
        recipients: ['help@example.com'],
        subject: 'Unreadable slip',
        body: '<b>text</b>',
        attachments: ['file:///cache/slip.jpg'],
        isHtml: false,
    });
});

test('rejects with an explanation when no mail account is set up', async () => {
    isAvailableAsync.mockResolvedValue(false);

    await expect(mail.presentComposer(DRAFT)).rejects.toMatchObject({ code: 'support.errors.noMailApp' });
});

test('the support address comes from the build configuration', () => {
    Constants.expoConfig.extra = { supportEmail: 'help@example.com' };

    expect(mail.getSupportAddress()).toBe('help@example.com');
});

test('the support address is null when the build sets none', () => {
    expect(mail.getSupportAddress()).toBeNull();
});
