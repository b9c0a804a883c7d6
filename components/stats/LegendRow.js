import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Amount, AppText, Column, Row } from '../common';

export const LegendRow = ({ color, label, satang }) => {
    const styles = useStyles();

    return (
        <Row gap="sm">
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Column fill>
                <AppText variant="label">{label}</AppText>
            </Column>
            <Amount satang={satang} variant="label" />
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    dot: { width: theme.sizes.dot, height: theme.sizes.dot, borderRadius: theme.radii.round },
}));
