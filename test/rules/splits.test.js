import fc from 'fast-check';
import { listCandidateShares } from '../../rules/repayments';
import { divideBill, parseFriendNames, parseSplitAmounts } from '../../rules/splits';

describe('divideBill', () => {
    test.each([
        [
            { totalSatang: 90_000, friendCount: 2 },
            { shareSatang: 30_000, ownSatang: 30_000 },
        ],
        [
            { totalSatang: 100_000, friendCount: 2 },
            { shareSatang: 33_333, ownSatang: 33_334 },
        ],
        [
            { totalSatang: 90_000, friendCount: 2, ownSatang: 50_000 },
            { shareSatang: 20_000, ownSatang: 50_000 },
        ],
        [
            { totalSatang: 100_000, friendCount: 3, ownSatang: 0 },
            { shareSatang: 33_333, ownSatang: 1 },
        ],
    ])('divides %j into %j', (bill, expectedShares) => {
        expect(divideBill(bill)).toEqual(expectedShares);
    });

    test('the organiser absorbs the rounding, at most one satang for each friend', () => {
        fc.assert(
            fc.property(
                fc.integer({ min: 51, max: 1e9 }),
                fc.integer({ min: 1, max: 50 }),
                (totalSatang, friendCount) => {
                    const { shareSatang, ownSatang } = divideBill({ totalSatang, friendCount });
                    return ownSatang >= shareSatang && ownSatang - shareSatang <= friendCount;
                },
            ),
        );
    });

    test.each([
        [{ totalSatang: 90_000, friendCount: 0 }, 'friendCount'],
        [{ totalSatang: 90_000, friendCount: 51 }, 'friendCount'],
        [{ totalSatang: 90_000, friendCount: 2, ownSatang: 90_000 }, 'ownShareRange'],
        [{ totalSatang: 90_000, friendCount: 2, ownSatang: -1 }, 'ownShareRange'],
        [{ totalSatang: 2, friendCount: 2 }, 'shareTooSmall'],
    ])('rejects %j with the cause %s', (bill, cause) => {
        expect(() => divideBill(bill)).toThrow(expect.objectContaining({ code: `splits.errors.${cause}` }));
    });
});

test('a blank own share means an equal split', () => {
    expect(parseSplitAmounts({ total: '๑,๒๐๐', ownShare: ' ' })).toEqual({ totalSatang: 120_000, ownSatang: null });
});

test('two friends cannot have the same name in different case', () => {
    expect(() => parseFriendNames(['Bee', ' bee '])).toThrow(
        expect.objectContaining({ code: 'splits.errors.duplicateName' }),
    );
});

test('a salary from a stranger is not offered as a repayment', () => {
    const openShares = [{ friendName: 'Bee', aliases: [], owedSatang: 30_000 }];
    const salary = { senderName: 'ACME Ltd', amountSatang: 4_000_000, paidAt: null, isPersonalDeposit: true };

    expect(listCandidateShares(openShares, salary)).toEqual([]);
});
