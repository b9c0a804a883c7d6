import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { createLink } from '../../rules/links';
import { getTheme } from '../../utils/theme';

// The library calls these components as plain functions, so they can use no hook and no fragment.

function getLinkProps(action) {
    return { clickAction: 'OPEN_URI', clickActionData: { uri: createLink(action) } };
}

const Line = ({ text, style }) => (
    <TextWidget text={text} maxLines={1} truncate="END" style={{ ...styles.text, ...style }} />
);

const ActionButton = ({ label, action }) => (
    <FlexWidget style={styles.button} accessibilityLabel={label} {...getLinkProps(action)}>
        <Line text={label} style={styles.bold} />
    </FlexWidget>
);

const BillRow = ({ bill }) => (
    <FlexWidget
        style={styles.billRow}
        accessibilityLabel={`${bill.title} ${bill.amountText}`}
        {...getLinkProps('bills')}
    >
        <FlexWidget style={styles.fill}>
            <Line text={bill.title} />
        </FlexWidget>
        <Line text={bill.amountText} style={styles.bold} />
    </FlexWidget>
);

const Surface = ({ colorScheme, action, accessibilityLabel, children }) => {
    const { gradientTop, gradientBottom } = getTheme(colorScheme, 1).colors;
    const backgroundGradient = { from: gradientTop, to: gradientBottom, orientation: 'TOP_BOTTOM' };
    return (
        <FlexWidget
            style={{ ...styles.surface, backgroundGradient }}
            accessibilityLabel={accessibilityLabel}
            {...getLinkProps(action)}
        >
            {children}
        </FlexWidget>
    );
};

const Message = ({ text, ...surfaceProps }) => (
    <Surface accessibilityLabel={text} {...surfaceProps}>
        <TextWidget text={text} style={styles.text} />
    </Surface>
);

/** `size` is small, medium or large. `labels` and `entry` are undefined until the app has published a timeline. */
export const AndroidWidget = ({ size, labels, entry, colorScheme }) => {
    if (!entry) return <Message colorScheme={colorScheme} action="home" text="Slipjai" />;
    if (size !== 'small' && !entry.isPremium)
        return <Message colorScheme={colorScheme} action="premium" text={labels.premium} />;

    const summary = [labels.title, entry.leftText, entry.dailyText, entry.statusText].join(', ');
    return (
        <Surface colorScheme={colorScheme} action="home" accessibilityLabel={summary}>
            <FlexWidget style={styles.row}>
                <FlexWidget style={styles.fill}>
                    <Line text={labels.title} />
                    <Line text={entry.leftText} style={styles.headline} />
                    <Line text={entry.dailyText} style={styles.bold} />
                    <Line text={entry.statusText} style={styles.caption} />
                </FlexWidget>
                {size !== 'small' && (
                    <FlexWidget style={styles.buttons}>
                        <ActionButton label={labels.add} action="add" />
                        <ActionButton label={labels.scan} action="scan" />
                    </FlexWidget>
                )}
            </FlexWidget>
            {size === 'large' && entry.bills.map((bill, index) => <BillRow key={index} bill={bill} />)}
        </Surface>
    );
};

const { colors, spacing, radii, fontSizes, sizes } = getTheme('light', 1);
const styles = {
    surface: {
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: spacing.md,
        borderRadius: radii.xl,
    },
    row: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
    billRow: { width: 'match_parent', height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1, width: 0 },
    buttons: { flexGap: spacing.sm },
    button: {
        width: sizes.thumbnail + spacing.xxl,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.lg,
        backgroundColor: colors.gradientPill,
    },
    text: { color: colors.onGradient, fontSize: fontSizes.detail },
    caption: { fontSize: fontSizes.caption },
    bold: { fontWeight: 'bold' },
    headline: {
        width: 'match_parent',
        height: sizes.disc,
        fontSize: fontSizes.h1,
        fontWeight: 'bold',
        adjustsFontSizeToFit: true,
    },
};
