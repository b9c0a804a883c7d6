import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** Lays children out vertically. `gap` is a key of theme.spacing; `fill` takes the parent's remaining space. */
export const Column = ({ gap, align, fill = false, style, ...viewProps }) => {
    const theme = useTheme();
    return <View style={[{ gap: theme.spacing[gap], alignItems: align }, fill && { flex: 1 }, style]} {...viewProps} />;
};
