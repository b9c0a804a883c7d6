import { expect, test } from '../support/fixtures';

test('acceptance check 9: without consent the assistant shows only the form and makes no call', async ({ app }) => {
    await app.launch();

    await app.pressTab('More');
    await app.pressButton(/^Assistant/);

    await expect(app.getByRole('button', 'Agree and turn on')).toBeVisible();
    await expect(app.getByTestId('assistant-summary')).toContainText('Left to spend');
    await expect(app.getByRole('textbox')).toHaveCount(0);
    expect(await app.callHook('getAssistantRequests')).toEqual([]);
});
