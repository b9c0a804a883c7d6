import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { createStyles } from '../../hooks/useTheme';
import { updateSettings } from '../../services/settingsService';
import { Touchable } from '../buttons';
import { AppText, Row } from '../common';

const LANGUAGES = ['th', 'en'];

/** A two-way switch for use on the gradient. */
export const LanguageSwitch = () => {
    const { t, i18n } = useTranslation();
    const styles = useStyles();
    const updateAction = useAction(updateSettings);

    return (
        <Row role="radiogroup" aria-label={t('settings.language')} style={styles.track}>
            {LANGUAGES.map((language) => {
                const isSelected = language === i18n.language;
                return (
                    <Touchable
                        key={language}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => updateAction.run({ language })}
                        style={[styles.option, isSelected && styles.selected]}
                    >
                        <AppText variant="label" weight="semibold" color={isSelected ? 'gradientTop' : 'onGradient'}>
                            {t(`settings.languages.${language}`)}
                        </AppText>
                    </Touchable>
                );
            })}
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    track: { gap: 0, borderRadius: theme.radii.round, backgroundColor: theme.colors.gradientPill },
    option: { paddingHorizontal: theme.spacing.lg, borderRadius: theme.radii.round },
    selected: { backgroundColor: theme.colors.onGradient },
}));
