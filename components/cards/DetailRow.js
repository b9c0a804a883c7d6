import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

/** A label on the left, with the text `value` or `children` on the right. */
export const DetailRow = ({ label, value, children }) => {
    const styles = useStyles();

    return (
        <Row justify="space-between">
            <AppText variant="label" color="secondary" style={styles.shrinkable}>
                {label}
            </AppText>
            {children ?? (
                <AppText variant="label" weight="semibold" align="right" style={styles.shrinkable}>
                    {value}
                </AppText>
            )}
        </Row>
    );
};

const useStyles = createStyles(() => ({ shrinkable: { flexShrink: 1 } }));
