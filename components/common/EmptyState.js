import { createStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';

/** Explains an empty or failed screen. `children` are the buttons for what to do next. */
export const EmptyState = ({ icon, title, message, testID, children }) => {
    const styles = useStyles();

    return (
        <Column gap="sm" align="center" testID={testID} style={styles.container}>
            <Icon name={icon} size="empty" color="outline" />
            <AppText role="heading" aria-level={2} variant="h3" align="center">
                {title}
            </AppText>
            <AppText variant="label" color="secondary" align="center">
                {message}
            </AppText>
            <Column gap="md" style={styles.actions}>
                {children}
            </Column>
        </Column>
    );
};

const useStyles = createStyles((theme) => ({
    container: { flexGrow: 1, justifyContent: 'center', padding: theme.spacing.lg },
    actions: { alignSelf: 'stretch', marginTop: theme.spacing.md },
}));
