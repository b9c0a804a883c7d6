import { createStyles, useTheme } from '../../hooks/useTheme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Row';

const ICON_BY_TONE = { info: 'information', success: 'checkmark', warning: 'alert', neutral: 'information' };

/** An inline message. `tone` is info, success, warning or neutral. With `onAction`, the whole notice is a button. */
export const Notice = ({ tone = 'info', icon, message, actionLabel, onAction }) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const textColor = `${tone}Text`;

    const content = (
        <Row aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }]}>
            <IconDisc name={icon ?? ICON_BY_TONE[tone]} color={textColor} size="discSmall" />
            <Column fill>
                <AppText variant="detail" color={textColor}>
                    {message}
                </AppText>
                {onAction && (
                    <AppText variant="detail" weight="bold" color={textColor}>
                        {actionLabel}
                    </AppText>
                )}
            </Column>
            {onAction && <Icon name="chevron-forward" size="sm" color={textColor} />}
        </Row>
    );

    return onAction ? <Touchable onPress={onAction}>{content}</Touchable> : content;
};

const useStyles = createStyles((theme) => ({
    notice: { padding: theme.spacing.md, borderRadius: theme.radii.md },
}));
