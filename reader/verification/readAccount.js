import { getHeight, getWidth } from '../boxes';
import { parseAccount } from '../fields/account';
import { countVotes } from '../statistics';
import { cropLabel } from './cropLabel';
import { CONFIRMING_MARGIN, voteInRounds } from './voteInRounds';

const ROUNDS = [
    [{ glyphHeightPx: 20, stretch: 1.1, noiseFloor: 0.3 }],
    [{ glyphHeightPx: 26, noiseFloor: 0.15 }],
    [
        { glyphHeightPx: 18, stretch: 1.4, noiseFloor: 0.4 },
        { glyphHeightPx: 23, stretch: 1.2, noiseFloor: 0.1 },
    ],
].map((round) => round.map((settings) => ({ ...settings, model: 'script', whitelist: '0123456789xX*-() ' })));

function getDigits({ account }) {
    return account.replace(/\D/g, '');
}

/** Resolves to `{ value, isConfirmed }` for the account number on `line`. The reads vote on its visible digits. */
export async function readAccount(reread, line) {
    const { box } = cropLabel(line);
    // Lower-case masks make the glyph height smaller than the digits, so the box gives the scale.
    const digitHeight = line.role === null ? getHeight(box) : line.glyphHeight * 1.2;
    const readings = [];
    const addReading = ({ text }) => {
        const reading = parseAccount(text, getWidth(box) / digitHeight);
        readings.push(...(reading ? [reading] : []));
        return reading?.isKnownFormat ? getDigits(reading) : null;
    };
    await voteInRounds([addReading({ text: line.value })], ROUNDS, async (settingsList) =>
        (await reread({ ...line, box, glyphHeight: digitHeight }, settingsList)).map(addReading),
    );
    const knownReadings = readings.filter((reading) => reading.isKnownFormat);
    // Later reads are larger and have a whitelist, so they win a tie.
    const votingReadings = (knownReadings.length > 0 ? knownReadings : readings).reverse();
    const { value: digits, margin } = countVotes(votingReadings.map(getDigits));
    const accounts = votingReadings.filter((reading) => getDigits(reading) === digits).map(({ account }) => account);
    return { value: countVotes(accounts).value, isConfirmed: margin >= CONFIRMING_MARGIN };
}
