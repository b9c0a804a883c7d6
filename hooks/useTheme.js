import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { getWidthRatio } from '../utils/scaling';
import { getTheme } from '../utils/theme';

export const ThemeContext = createContext(getTheme('light', 1));

/** The theme for the system's colour scheme and window width. App provides it to everything else. */
export function useSystemTheme() {
    const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return getTheme(colorScheme, getWidthRatio(useWindowDimensions().width));
}

export function useTheme() {
    return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet which `buildStyles(theme)` describes, cached per theme. */
export function createStyles(buildStyles) {
    const stylesByTheme = new WeakMap();

    function getStyles(theme) {
        if (!stylesByTheme.has(theme)) {
            stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
        }
        return stylesByTheme.get(theme);
    }

    return function useStyles() {
        return getStyles(useTheme());
    };
}
