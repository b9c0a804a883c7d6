import { createStyles } from '../../hooks/useTheme';
import { Icon } from '../common/Icon';
import { Touchable } from './Touchable';

const ICON_COLOR_BY_VARIANT = { tinted: 'accent', filled: 'onAccent', header: 'onGradient', plain: 'secondary' };

/** An icon-only button; `label` is its accessible name. `variant` is tinted, filled, header or plain. */
export const RoundButton = ({ icon, variant = 'tinted', ...touchableProps }) => {
    const styles = useStyles();

    return (
        <Touchable style={[styles.button, styles[variant]]} {...touchableProps}>
            <Icon name={icon} size="lg" color={ICON_COLOR_BY_VARIANT[variant]} />
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    button: { alignItems: 'center', borderRadius: theme.radii.round },
    tinted: { backgroundColor: theme.colors.tint },
    filled: { backgroundColor: theme.colors.accent },
    header: { backgroundColor: theme.colors.gradientPill },
}));
