import { createStyles } from '../../hooks/useTheme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';

/**
 * An icon, a title over a detail line, and a `trailing` element such as an Amount (a chevron by default when
 * pressable). `children` go under the detail. `control` is a separate control at the end, such as a TickButton.
 */
export const ListRow = ({
    icon,
    iconColor,
    title,
    detail,
    trailing,
    control,
    onPress,
    testID,
    children,
    ...touchableProps
}) => {
    const styles = useStyles();

    const content = (
        <>
            {icon && <IconDisc name={icon} color={iconColor} />}
            <Column fill>
                <AppText weight="semibold">{title}</AppText>
                {Boolean(detail) && (
                    <AppText variant="detail" color="secondary">
                        {detail}
                    </AppText>
                )}
                {children}
            </Column>
            {trailing ?? (onPress && !control && <Icon name="chevron-forward" color="outline" />)}
        </>
    );

    return (
        <Row gap="xs" testID={testID}>
            {onPress ? (
                <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
                    {content}
                </Touchable>
            ) : (
                <Row style={styles.content}>{content}</Row>
            )}
            {control}
        </Row>
    );
};

const useStyles = createStyles((theme) => ({
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.md,
        paddingVertical: theme.spacing.md,
    },
}));
