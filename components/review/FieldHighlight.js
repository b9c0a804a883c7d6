import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Row } from '../common';

/** Highlights `children` when the reader was unsure of that field. */
export const FieldHighlight = ({ isDoubtful, children }) => {
    const styles = useStyles();

    if (!isDoubtful) return children;
    return (
        <Row gap="xs" testID="doubtful-field" style={styles.highlight}>
            <View style={styles.content}>{children}</View>
            <Icon name="help-circle" size="sm" color="amber" />
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    highlight: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        marginLeft: -theme.spacing.xs,
        marginVertical: theme.sizes.hairline,
        paddingHorizontal: theme.spacing.xs,
        borderRadius: theme.radii.sm,
        backgroundColor: theme.colors.warningFill,
    },
    content: { flexShrink: 1 },
}));
