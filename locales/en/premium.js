export default {
    premium: {
        badge: 'Premium',
        open: 'See Premium',
        startTrial: 'Start the {{dayCount}}-day free trial',
        subscribe: 'Get Premium',
        restore: 'Restore purchase',
        restored: 'Your Premium has been restored.',
        nothingToRestore: 'The app store has no active Premium for this account.',
        activeUntil: 'Premium is active until {{time}}.',
        endedAt: 'Premium ended on {{time}}. Your records and totals are unchanged.',
        alwaysFree:
            'Slips, pockets, bills, split bills, CSV and backups are free for good. If Premium ends, none of your numbers change.',
        features: {
            business: { title: 'Business accounts', detail: 'Keep sales and costs apart from your own money.' },
            sixMonthStats: { title: '6-month statistics', detail: 'Income and spending, month by month.' },
            cycleSummary: { title: 'End-of-cycle summary', detail: 'What stood out, worked out on your phone.' },
            unlimitedAssistant: { title: 'Unlimited assistant', detail: 'Ask as many questions a day as you like.' },
            backScan: { title: '12-month back-scan', detail: 'Read a whole year of slips from your photos.' },
            allWidgets: { title: 'All widget sizes', detail: 'See more without opening the app.' },
            taxPdf: { title: 'Tax PDF', detail: 'A year of deductions, with their slips.' },
        },
        errors: {
            required: 'This is part of Premium.',
            storeMissing: 'Purchases aren’t available in this version of Slipjai.',
            storeUnreachable: 'The app store can’t be reached. Your last known Premium status applies.',
        },
    },
};
