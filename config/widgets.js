/** The Android widgets, by the name under which the launcher knows each. Only the smallest is free. */
export const ANDROID_WIDGETS = {
    LeftSmall: { size: 'small', columnCount: 2, rowCount: 2 },
    LeftMedium: { size: 'medium', columnCount: 4, rowCount: 2 },
    LeftLarge: { size: 'large', columnCount: 4, rowCount: 4 },
};
