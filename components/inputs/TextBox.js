import { useState } from 'react';
import { TextInput } from 'react-native';
import { getFontFamily } from '../../config/fonts';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { useFieldStyles } from './useFieldStyles';

/** A themed TextInput outside any form; `label` is its accessible name. */
export const TextBox = ({ label, isInvalid = false, onBlur, style, ...inputProps }) => {
    const { colors } = useTheme();
    const fieldStyles = useFieldStyles();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <TextInput
            aria-label={label}
            autoComplete="off"
            placeholderTextColor={colors.muted}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={[
                fieldStyles.box,
                styles.input,
                { fontFamily: getFontFamily(inputProps.value || inputProps.placeholder) },
                inputProps.multiline && styles.multiline,
                isFocused && fieldStyles.focused,
                isInvalid && fieldStyles.invalid,
                style,
            ]}
            {...inputProps}
        />
    );
};

const useStyles = createStyles((theme) => ({
    input: { minWidth: 0, color: theme.colors.text, fontSize: theme.fontSizes.body },
    multiline: { minHeight: theme.sizes.thumbnail, textAlignVertical: 'top' },
}));
