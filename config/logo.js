/** The logo as one even-odd SVG path in a 100 × 100 view box: a slip with a heart and two text lines cut out. */
export const LOGO_PATH = [
    'M30 12h40a8 8 0 0 1 8 8v68l-9.33-6-9.34 6-9.33-6-9.33 6-9.34-6L22 88V20a8 8 0 0 1 8-8z',
    'M50 52c-9-6.2-15-11.4-15-18.4a8.2 8.2 0 0 1 15-4.6 8.2 8.2 0 0 1 15 4.6c0 7-6 12.2-15 18.4z',
    'M36 59h28a2.2 2.2 0 0 1 0 4.4H36a2.2 2.2 0 0 1 0-4.4z',
    'M42 68h16a2.2 2.2 0 0 1 0 4.4H42a2.2 2.2 0 0 1 0-4.4z',
].join('');
