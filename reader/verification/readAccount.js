import { getHeight } from '../boxes';
import { parseAccount } from '../fields/account';
import { stripLabel } from '../fields/labels';
import { countVotes } from '../statistics';
import { voteInRounds } from './voteInRounds';

const WHITELIST = '0123456789xX*-() ';
const ROUNDS = [
    [{ model: 'script', glyphHeightPx: 22, stretch: 1.1, noiseFloor: 0.3 }],
    [{ model: 'script', glyphHeightPx: 28, noiseFloor: 0.15 }],
    [
        { model: 'script', glyphHeightPx: 19, stretch: 1.4, noiseFloor: 0.4 },
        { model: 'script', glyphHeightPx: 32, noiseFloor: 0.35 },
    ],
];

function getDigits(reading) {
    return reading.account.replace(/\D/g, '');
}

/** Resolves to `{ value, isConfirmed }` for the account number on `line`. The reads vote on its visible digits. */
export async function readAccount(reread, line) {
    // Lower-case masks make the glyph height smaller than the digits, so the box gives the scale.
    const region = line.role === null ? { ...line, glyphHeight: getHeight(line.box) } : line;
    const whitelist = line.role === null ? WHITELIST : '';
    const readings = [];
    const addReading = (text) => {
        const reading = parseAccount(text);
        readings.push(reading);
        return reading?.isKnownFormat ? getDigits(reading) : null;
    };
    const { value: digits, isConfirmed } = await voteInRounds([addReading(line.value)], ROUNDS, async (round) => {
        const results = await reread(
            region,
            round.map((settings) => ({ ...settings, whitelist })),
        );
        return results.map(({ text }) => addReading(stripLabel(line, text)));
    });
    const validReadings = readings.filter(Boolean);
    const unknownFormatVote = countVotes(validReadings.map(getDigits));
    const accounts = validReadings
        .filter((reading) =>
            digits === null
                ? getDigits(reading) === unknownFormatVote.value
                : reading.isKnownFormat && getDigits(reading) === digits,
        )
        .map((reading) => reading.account);
    return {
        value: countVotes(accounts).value,
        isConfirmed: digits === null ? unknownFormatVote.margin >= 3 : isConfirmed,
    };
}
