import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/** A decorative Ionicons glyph. `size` is a key of theme.iconSizes and `color` of theme.colors. */
export const Icon = ({ name, size = 'md', color = 'accent' }) => {
    const theme = useTheme();
    return <Ionicons name={name} size={theme.iconSizes[size]} color={theme.colors[color]} aria-hidden />;
};
