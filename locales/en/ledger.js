export default {
    ledger: {
        promptPayPocket: 'PromptPay',
        blockers: {
            amountMissing: 'Enter the amount first.',
            dateMissing: 'Choose the date first.',
            dateFuture: 'This date is in the future. Please check it.',
            pocketMissing: 'Choose a pocket first.',
            questionOpen: 'First tell us whether this is the same payment.',
        },
        duplicateReasons: {
            sameImage: 'The same image was already read.',
            sameReference: 'It has the same transaction reference as an earlier slip.',
            sameDetails: 'Same amount and account, within two minutes of another slip.',
            sameAlert: 'The same bank message was already recorded.',
            userAnswer: 'You said that it is the same payment.',
        },
        questionReasons: {
            differentCounterparty: 'The amount and time match, but the other party looks different.',
            differentReference: 'The amount and time match, but the printed references look different.',
            unclearRead: 'These look alike, but part of a slip was hard to read.',
            otherEnd: 'These may be the two ends of one transfer.',
            repeatedAlert: 'The same message arrived before, and it shows no time.',
            typedEntry: 'There is already a payment of this amount on that day.',
            expectedSalary: 'These two may be the same salary payment.',
            planPurchase:
                'This may be one purchase, recorded in full and in instalments. If so, only the instalments count.',
        },
        errors: {
            samePocket: 'Choose two different pockets for a transfer.',
            transactionMissing: 'This payment has been merged with another or deleted.',
        },
    },
};
