import { expect, test } from './support/fixtures';

const QUESTION_TITLES = [
    'Find your slips',
    'Where is your money?',
    'When are you paid?',
    'Any credit cards?',
    'Any payment apps?',
    'Any monthly bills?',
];

const COFFEE_SLIP = { amountSatang: 6500, occurredAt: Date.parse('2027-02-09T08:00+07:00') };
const ELECTRICITY_SLIP = {
    amountSatang: 118000,
    occurredAt: Date.parse('2027-01-18T10:00+07:00'),
    recipientName: 'การไฟฟ้านครหลวง',
};
const SALARY_SLIP = {
    amountSatang: 4000000,
    occurredAt: Date.parse('2027-01-25T08:00+07:00'),
    bankCode: '014',
    senderName: 'บริษัท สยามซอฟต์ จำกัด',
    senderAccount: 'xxx-xxx990-1',
    recipientName: 'นาย สมชาย ใจดี',
    recipientAccount: 'xxx-x-x1234-x',
    recipientBankCode: '004',
};

function launchFirstRun(app, promptAnswer = 'granted') {
    return app.launch({
        settings: { isOnboardingComplete: false },
        standInState: { 'slipjai.dev.photos': { access: 'undetermined', promptAnswer } },
    });
}

async function skipSteps(app, titles) {
    for (const title of titles) {
        await expect(app.getByRole('heading', title)).toBeVisible();
        await app.pressButton('Skip');
    }
}

test('answers that are prefilled from slips lead to the right figure on Home', async ({ app }) => {
    await launchFirstRun(app);
    for (const slip of [SALARY_SLIP, ELECTRICITY_SLIP, COFFEE_SLIP]) {
        await app.callHook('addPhoto', await app.callHook('drawSampleSlip', slip));
    }
    await app.pressButton('Get started');
    await app.pressButton('Allow photo access');
    await app.getByText('Seen on 3 slips').waitFor();

    await app.pressButton('Add KBank ••1234');
    await app.fillField('Balance now', '18,000');
    await app.pressButton('Save');
    await app.pressButton('Yes, included');
    await app.pressButton('Continue');
    await app.pressButton(/^Add Salary from/);
    await app.pressButton('Save');
    await app.pressButton('Continue');
    await skipSteps(app, ['Any credit cards?', 'Any payment apps?']);
    await app.pressButton(/^Add การไฟฟ้า/);
    await app.pressButton('Save');
    await app.pressButton('Continue');
    await expect(app.getByRole('switch', /^Archive 1 older slip/)).toBeChecked();
    await app.pressButton('Go to Home');

    await expect(app.getByTestId('left-to-spend')).toHaveText('฿16,820.00');
    await expect(app.getByTestId('daily-amount')).toHaveText('฿1,121.33');
    await expect(app.getByRole('tab', 'Review, 2 waiting')).toBeVisible();
});

test('every step can be skipped', async ({ app }) => {
    await launchFirstRun(app);
    await app.pressButton('Get started');

    await skipSteps(app, QUESTION_TITLES);
    await app.pressButton('Go to Home');

    await expect(app.getByRole('tab', 'Home')).toBeVisible();
});

test('one tap skips the whole setup for good, in the chosen language', async ({ app }) => {
    await launchFirstRun(app);
    await app.getByRole('radio', 'ไทย').click();

    await app.pressButton('ข้ามการตั้งค่า');
    await app.getByRole('tab', 'หน้าแรก').waitFor();
    await app.restart();

    await expect(app.getByRole('tab', 'หน้าแรก')).toBeVisible();
});

test('an interrupted setup resumes at its step with its answers', async ({ app }) => {
    await launchFirstRun(app, 'denied');
    await app.pressButton('Get started');
    await app.pressButton('Allow photo access');
    await app.pressButton('Add cash');
    await app.fillField('Balance now', '500');
    await app.pressButton('Save');
    await app.getByRole('button', 'Continue').waitFor();

    await app.restart();

    await expect(app.getByRole('heading', 'Where is your money?')).toBeVisible();
    await expect(app.getByTestId('pocket-balance')).toHaveText('฿500.00');
});
