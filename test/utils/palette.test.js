import { PALETTES } from '../../utils/palette';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = ['text', 'secondary', 'muted', 'accent', 'green', 'amber', 'red'];
const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap((foreground) => ['page', 'card', 'tint'].map((background) => [foreground, background])),
    ...['info', 'success', 'warning', 'neutral'].map((tone) => [`${tone}Text`, `${tone}Fill`]),
    ['onGradient', 'gradientTop'],
    ['onGradient', 'gradientBottom'],
    ['onAccent', 'accent'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
        const channel = parseInt(hexByte, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
    const luminances = hexColors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))('every %s text colour has a 4.5:1 contrast', (colorScheme, palette) => {
    const failingPairs = COLOR_PAIRS.filter(
        ([foreground, background]) => getContrastRatio(palette[foreground], palette[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
});
