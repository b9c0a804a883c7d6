import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../cards';
import { AppText, Column, Row } from '../common';

/** Numbered steps. A step's second line is a link, shown as text that can be selected and copied. */
export const GuideSteps = ({ steps }) => {
    const styles = useStyles();

    return (
        <Card role="list" gap="lg">
            {steps.map((step, index) => {
                const [instruction, link] = step.split('\n');
                return (
                    <Row key={step} role="listitem" align="flex-start">
                        <View style={styles.number}>
                            <AppText variant="label" weight="bold" color="accent">
                                {index + 1}
                            </AppText>
                        </View>
                        <Column fill gap="sm">
                            <AppText>{instruction}</AppText>
                            {link && (
                                <AppText selectable weight="semibold" color="accent" style={styles.link}>
                                    {link}
                                </AppText>
                            )}
                        </Column>
                    </Row>
                );
            })}
        </Card>
    );
};

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
    number: {
        minWidth: sizes.discSmall,
        minHeight: sizes.discSmall,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.round,
        backgroundColor: colors.tint,
    },
    link: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.tint },
}));
