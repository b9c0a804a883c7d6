export default {
    onboarding: {
        progress: 'Step {{stepNumber}} of {{stepCount}}',
        slipCount_one: 'Seen on {{count}} slip',
        slipCount_other: 'Seen on {{count}} slips',
        olderSlips: '{{slipCount}} slips are from before you started using Slipjai.',
        addPocket: {
            bank: 'Add a bank account',
            cash: 'Add cash',
            card: 'Add a credit card',
            ewallet: 'Add an e-wallet',
            paylater: 'Add a pay-later account',
        },
        welcome: {
            title: 'Welcome to Slipjai',
            start: 'Get started',
            skipAll: 'Skip setup',
            restore: 'Restore a backup',
            topics: {
                slips: { title: 'Your slips do the typing', detail: 'Slipjai reads them. You just swipe.' },
                budget: { title: 'One calm number a day', detail: 'Bills are set aside before you spend.' },
                privacy: {
                    title: 'It all stays on your phone',
                    detail: 'No sign-up, no uploads, no ads and no tracking.',
                },
            },
        },
        photos: {
            title: 'Find your slips',
            message:
                'Your banking apps already save every slip to your photos. Slipjai can read them while you set up.',
            allow: 'Allow photo access',
            freeRange: 'Slipjai looks back over this cycle. Premium looks back 12 months.',
            premiumRange: 'With Premium, Slipjai looks back 12 months.',
            topics: {
                automatic: { title: 'Only slips are kept', detail: 'Nothing from your other photos is stored.' },
                onDevice: { title: 'Read on this phone', detail: 'No photo is ever uploaded.' },
                optional: {
                    title: 'Your choice',
                    detail: 'Without access, you can still share slips in, speak or type.',
                },
            },
        },
        pockets: {
            title: 'Where is your money?',
            message: 'Add each account that you spend from, with its balance today. Each one becomes a pocket.',
        },
        income: {
            title: 'When are you paid?',
            message: 'Slipjai spreads what you have over the days until your next payday.',
        },
        cards: {
            title: 'Any credit cards?',
            message: 'What you owe on a card is set aside, so the statement is no surprise.',
        },
        apps: {
            title: 'Any payment apps?',
            message: 'Add wallets such as TrueMoney, and a top-up will not count as spending.',
        },
        bills: {
            title: 'Any monthly bills?',
            message: 'Rent, phone and instalments are set aside before they fall due.',
            addBill: 'Add a bill',
            addPlan: 'Add an instalment plan',
        },
        finish: {
            title: 'You’re all set',
            message: 'You can change any of this later, under Pockets and More.',
            cycle: 'This cycle',
            toReview_one: '{{count}} slip to review',
            toReview_other: '{{count}} slips to review',
            toReviewHint: 'Swipe right to confirm, or left to edit.',
            archive_one: 'Archive {{count}} older slip',
            archive_other: 'Archive {{count}} older slips',
            archiveUnknownCount: 'Archive older slips',
            archiveHint: 'Slips from before {{date}} go to History without a review and change no balance.',
            open: 'Go to Home',
        },
    },
};
