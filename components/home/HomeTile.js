import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons';
import { Card } from '../cards';
import { AppText, Column, IconDisc } from '../common';

/** `children` is the figure. `isWide` makes room for an amount. */
export const HomeTile = ({ icon, iconColor, caption, isWide = false, onPress, children }) => {
    const styles = useStyles();

    return (
        <Touchable style={isWide ? styles.wideTile : styles.tile} onPress={onPress}>
            <Card gap="sm" align="center" style={styles.card}>
                <IconDisc name={icon} color={iconColor} />
                <Column style={styles.texts}>
                    {children}
                    <AppText variant="caption" color="secondary" align="center">
                        {caption}
                    </AppText>
                </Column>
            </Card>
        </Touchable>
    );
};

const useStyles = createStyles((theme) => ({
    tile: { flex: 3 },
    wideTile: { flex: 4 },
    card: { flexGrow: 1, paddingHorizontal: theme.spacing.xs, paddingVertical: theme.spacing.md },
    texts: { alignSelf: 'stretch' },
}));
