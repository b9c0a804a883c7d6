import { Platform, Text } from 'react-native';
import { getFontFamily } from '../../config/fonts';
import { useTheme } from '../../hooks/useTheme';

const HEADING_VARIANTS = ['hero', 'h1', 'h2', 'h3', 'h4'];
// Thai stacks up to two marks above a letter and one below it, which a tighter line clips.
const LINE_HEIGHT_RATIO = 1.5;

/** All text. `variant` is a key of theme.fontSizes, `color` of theme.colors; `weight` is regular, semibold or bold. */
export const AppText = ({ variant = 'body', color = 'text', weight, align, style, children, ...textProps }) => {
    const theme = useTheme();
    const isHeading = HEADING_VARIANTS.includes(variant);
    const fontSize = theme.fontSizes[variant];
    // iOS shrinks the font but not a fixed line height, so a frame that is rounded down would give 4-point text.
    const hasNaturalLineHeight = Platform.OS === 'ios' && textProps.adjustsFontSizeToFit;
    const textStyle = {
        color: theme.colors[color],
        fontFamily: getFontFamily(String(children), weight ?? (isHeading ? 'bold' : 'regular')),
        fontSize,
        lineHeight: hasNaturalLineHeight ? undefined : Math.round(fontSize * LINE_HEIGHT_RATIO),
        textAlign: align,
    };

    return (
        <Text maxFontSizeMultiplier={isHeading ? 1.4 : 2} style={[textStyle, style]} {...textProps}>
            {children}
        </Text>
    );
};
