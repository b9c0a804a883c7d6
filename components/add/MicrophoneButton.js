import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons';
import { AppText, Column, GradientSurface, Icon } from '../common';

export const MicrophoneButton = ({ isListening, disabled, onPress }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const textKey = isListening ? 'add.listening' : 'add.idle';

    return (
        <Touchable label={t(`${textKey}.label`)} disabled={disabled} onPress={onPress} style={styles.button}>
            <View style={[styles.ring, isListening && styles.activeRing]}>
                <GradientSurface style={styles.disc}>
                    <Icon name={isListening ? 'stop' : 'mic'} size="lg" color="onGradient" />
                </GradientSurface>
            </View>
            <Column fill>
                <AppText variant="h4" color={isListening ? 'accent' : 'text'}>
                    {t(`${textKey}.label`)}
                </AppText>
                <AppText variant="detail" color="secondary">
                    {t(`${textKey}.detail`)}
                </AppText>
            </Column>
        </Touchable>
    );
};

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
    button: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    ring: { padding: spacing.sm, borderRadius: radii.round, backgroundColor: colors.tint },
    activeRing: { outlineWidth: sizes.border, outlineStyle: 'solid', outlineColor: colors.accent },
    disc: {
        width: sizes.raisedTab,
        height: sizes.raisedTab,
        borderRadius: radii.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
}));
