import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { AppText, Column, Icon } from '../common';

const ICON_BY_REASON = { hidden: 'eye-off-outline', missing: 'image-outline' };

/** Takes the place of a slip's image. `reason` is hidden or missing; `compact` leaves its text to screen readers. */
export const SlipPlaceholder = ({ reason, compact, style }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const message = t(`slipImage.${reason}`);

    return (
        <Column accessible role="img" aria-label={message} gap="sm" align="center" style={[styles.placeholder, style]}>
            <Icon name={ICON_BY_REASON[reason]} size="lg" color="secondary" />
            {!compact && (
                <AppText variant="detail" color="secondary" align="center">
                    {message}
                </AppText>
            )}
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    placeholder: { justifyContent: 'center', padding: theme.spacing.md },
}));
