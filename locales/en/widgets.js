export default {
    widgets: {
        labels: {
            title: 'Left to spend',
            description: 'What is left until payday, and how much that is a day.',
            add: 'Add payment',
            scan: 'Scan slips',
            premium: 'This size comes with Premium. The small widget is always free.',
        },
        daily: '{{amount}} a day',
        daysToPayday_one: '{{count}} day to payday',
        daysToPayday_other: '{{count}} days to payday',
        daysToMonthEnd_one: '{{count}} day to month end',
        daysToMonthEnd_other: '{{count}} days to month end',
        openApp: 'Open Slipjai to see',
    },
};
