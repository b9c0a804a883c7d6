import { createContext, useContext } from 'react';
import { Pressable } from 'react-native';
import { createStyles } from '../../hooks/useTheme';

/** True inside a surface that is being dragged, where releasing must not press the control under the pointer. */
export const IsPressIgnoredContext = createContext(false);

/** The base of every control: a full-size touch target with press feedback. `onPress` receives no arguments. */
export const Touchable = ({ label, role = 'button', disabled = false, onPress, style, ...pressableProps }) => {
    const styles = useStyles();
    const isPressIgnored = useContext(IsPressIgnoredContext);

    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            onPress={() => !isPressIgnored && onPress()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
            {...pressableProps}
        />
    );
};

const useStyles = createStyles((theme) => ({
    target: { minHeight: theme.sizes.touchTarget, minWidth: theme.sizes.touchTarget, justifyContent: 'center' },
    pressed: { opacity: theme.opacity.pressed },
    disabled: { opacity: theme.opacity.disabled },
}));
