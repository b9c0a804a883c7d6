import { getHeight, getWidth } from '../boxes';
import { parseAccount } from '../fields/account';
import { countMatches } from '../fields/fuzzyText';
import { stripLabel } from '../fields/labels';
import { countVotes } from './countVotes';

const MIN_SINGLE_READ_CONFIDENCE = 88;
/** The script model reads the mask. The Thai model has no Latin letters, and so never takes a digit for one. */
const ROUNDS = [
    { glyphHeightPx: 21, stretch: 1.1, noiseFloor: 0.25 },
    { glyphHeightPx: 25, stretch: 1.1, noiseFloor: 0.15 },
    { glyphHeightPx: 19, stretch: 1.4, noiseFloor: 0.4 },
    { glyphHeightPx: 28, noiseFloor: 0.3 },
];

function getDigits(text) {
    return text.replace(/\D/g, '');
}

/** Reads the digits of an account that starts with a mask, leaving out most of that mask. */
async function readVisibleDigits(reread, region, account, settings) {
    const hiddenShare = Math.max(0, account.search(/\d/) - 2) / account.length;
    const minLeft = region.box.left + getWidth(region.box) * hiddenShare;
    const left = region.glyphBoxes.findLast((box) => box.left <= minLeft + region.glyphHeight / 2)?.left ?? minLeft;
    const [{ text }] = await reread({ ...region, box: { ...region.box, left } }, [{ ...settings, model: 'thai' }]);
    // The rest of the mask can read as a digit followed by a symbol, as in "0(826-9".
    const candidates = [text, text.replace(/^\D*\d[^\d -]+/, '')].map(getDigits);
    return candidates.find((digits) => digits.length === getDigits(account).length) ?? null;
}

/** Reads in a known format outvote the others. Later reads are larger, so they win a tie. */
function decideAccount(readings, digitVotes) {
    const knownReadings = readings.filter((reading) => reading?.isKnownFormat);
    const accounts = (knownReadings.length > 0 ? knownReadings : readings.filter(Boolean)).map(
        ({ account }) => account,
    );
    const template = countVotes(accounts.map((account) => account.replace(/\d/g, '#')).reverse()).value;
    const votes = [...digitVotes, ...accounts.map(getDigits).reverse()];
    const { value, isConfirmed } = countVotes(
        votes.filter((digits) => digits?.length === countMatches(template ?? '', /#/g)),
    );
    const digits = [...(value ?? '')];
    return { value: value && template.replace(/#/g, () => digits.shift()), isConfirmed };
}

/** Resolves to `{ value, isConfirmed }` for the account number on `line`. */
export async function readAccount(reread, line) {
    const hasLabel = line.role !== null;
    // Lower-case masks make the glyph height smaller than the digits, so the box gives the scale.
    const region = { ...line, glyphHeight: hasLabel ? line.glyphHeight * 1.2 : getHeight(line.box) };
    const aspectRatio = hasLabel ? null : getWidth(line.box) / region.glyphHeight;
    const parse = (text) => parseAccount(stripLabel(line, text), aspectRatio);
    const readings = [parse(line.value)];
    if (readings[0]?.isKnownFormat && line.confidence >= MIN_SINGLE_READ_CONFIDENCE) {
        return { value: readings[0].account, isConfirmed: true };
    }
    // An unknown format can mean that the line finder lost the last digit.
    const widerRegion = { ...region, box: { ...line.box, right: line.box.right + region.glyphHeight * 1.6 } };
    const digitVotes = [];
    for (const [roundIndex, settings] of ROUNDS.entries()) {
        const startsWithKnownMask = () =>
            !hasLabel && readings.at(-1)?.isKnownFormat && /^\D/.test(readings.at(-1).account);
        if (roundIndex > 0 || !startsWithKnownMask()) {
            const [{ text }] = await reread(readings[0]?.isKnownFormat ? region : widerRegion, [
                { ...settings, model: 'script' },
            ]);
            readings.push(parse(text));
        }
        if (startsWithKnownMask()) {
            digitVotes.push(await readVisibleDigits(reread, region, readings.at(-1).account, settings));
        }
        if (decideAccount(readings, digitVotes).isConfirmed) {
            break;
        }
    }
    return decideAccount(readings, digitVotes);
}
