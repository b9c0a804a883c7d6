import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Lays children out horizontally. `gap` is a key of theme.spacing. */
export const Row = ({ gap = 'md', align = 'center', justify, wrap = false, style, ...viewProps }) => {
    const theme = useTheme();
    const layout = {
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        alignItems: align,
        justifyContent: justify,
        gap: theme.spacing[gap],
    };
    return <View style={[layout, style]} {...viewProps} />;
};
