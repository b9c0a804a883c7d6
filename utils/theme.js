import { PALETTES } from './palette';
import { scaleSizes } from './scaling';

const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
const RADII = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 25, header: 30, round: 999 };
const FONT_SIZES = { hero: 40, h1: 28, h2: 24, h3: 20, h4: 18, body: 16, label: 14, detail: 13, caption: 12 };
const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 32, dialog: 60, empty: 80 };
const CONTROL_SIZES = {
    hairline: 1,
    border: 2,
    progressBar: 6,
    dot: 10,
    badge: 20,
    discSmall: 28,
    disc: 40,
    discLarge: 48,
    touchTarget: 44,
    field: 48,
    button: 54,
    raisedTab: 56,
    tabBar: 64,
    thumbnail: 84,
    logo: 140,
    chart: 220,
    dialogMaxWidth: 400,
    contentMaxWidth: 640,
};
const SHADOWS = {
    card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' },
    floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.15)' },
};

const themeCache = new Map();

/** Returns the same object for the same arguments, so that style sheets can be cached per theme. */
export function getTheme(colorScheme, widthRatio) {
    const cacheKey = `${colorScheme}:${widthRatio}`;
    if (!themeCache.has(cacheKey)) {
        themeCache.set(cacheKey, {
            isDark: colorScheme === 'dark',
            colors: PALETTES[colorScheme],
            spacing: scaleSizes(SPACING, widthRatio, 0.5),
            radii: scaleSizes(RADII, widthRatio, 0.5),
            fontSizes: scaleSizes(FONT_SIZES, widthRatio, 0.3),
            iconSizes: scaleSizes(ICON_SIZES, widthRatio, 1),
            sizes: CONTROL_SIZES,
            shadows: SHADOWS,
            opacity: { pressed: 0.7, disabled: 0.5 },
        });
    }
    return themeCache.get(cacheKey);
}
