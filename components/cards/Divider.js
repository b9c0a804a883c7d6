import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = createStyles((theme) => ({
    divider: { height: theme.sizes.hairline, backgroundColor: theme.colors.divider },
}));
