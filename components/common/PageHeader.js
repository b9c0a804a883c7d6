import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../hooks/useTheme';
import { RoundButton } from '../buttons/RoundButton';
import { AppText } from './AppText';
import { Column } from './Column';
import { GradientSurface } from './GradientSurface';
import { Row } from './Row';

export const PageHeader = ({ title, subtitle, onBack, onAdd, actions, children }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();

    return (
        <GradientSurface style={[styles.header, { paddingTop: insets.top }]}>
            <Column gap="md" style={styles.content}>
                <Row gap="sm" style={styles.titleRow}>
                    {onBack && (
                        <RoundButton icon="arrow-back" label={t('common.back')} variant="header" onPress={onBack} />
                    )}
                    <Column fill style={onBack && styles.titleAfterButton}>
                        <AppText role="heading" variant={onBack ? 'h3' : 'h2'} color="onGradient">
                            {title}
                        </AppText>
                        {Boolean(subtitle) && (
                            <AppText variant="detail" color="onGradient">
                                {subtitle}
                            </AppText>
                        )}
                    </Column>
                    {actions}
                    {onAdd && <RoundButton icon="add" label={t('common.add')} variant="header" onPress={onAdd} />}
                </Row>
                {children}
            </Column>
        </GradientSurface>
    );
};

const useStyles = createStyles((theme) => ({
    header: { borderBottomLeftRadius: theme.radii.header, borderBottomRightRadius: theme.radii.header },
    content: { paddingHorizontal: theme.spacing.xl, paddingTop: theme.spacing.lg, paddingBottom: theme.spacing.xl },
    titleRow: { minHeight: theme.sizes.touchTarget },
    titleAfterButton: { marginLeft: theme.spacing.xs },
}));
