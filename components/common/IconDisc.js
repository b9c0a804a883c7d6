import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

const ICON_SIZE_BY_DISC_SIZE = { discSmall: 'sm', disc: 'md', discLarge: 'lg' };
const TWELVE_PERCENT_ALPHA = '1f';

/** An icon on a disc tinted with its own colour. `size` is discSmall, disc or discLarge. */
export const IconDisc = ({ name, color = 'accent', size = 'disc' }) => {
    const theme = useTheme();
    const styles = useStyles();
    const diameter = theme.sizes[size];
    const backgroundColor = theme.colors[color] + TWELVE_PERCENT_ALPHA;

    return (
        <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
            <Icon name={name} color={color} size={ICON_SIZE_BY_DISC_SIZE[size]} />
        </View>
    );
};

const useStyles = createStyles((theme) => ({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: theme.radii.round },
}));
