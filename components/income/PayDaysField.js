import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormField } from '../../hooks/useFormField';
import { createStyles } from '../../hooks/useTheme';
import { LAST_DAY_OF_MONTH } from '../../rules/dates';
import { assertValidPayDays, MAX_PAY_DAY_COUNT } from '../../rules/income';
import { Touchable } from '../buttons';
import { AppText, Row } from '../common';
import { FieldFrame } from '../inputs';

const DAYS_OF_MONTH = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => index + 1);

/** A month grid for choosing the days on which an income arrives. Its form value is an array of day numbers. */
export const PayDaysField = ({ control, name }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const {
        value: payDays,
        onChange,
        inputRef,
        errorMessage,
    } = useFormField({ control, name, required: true, validate: assertValidPayDays });
    const label = t('income.form.payDays');

    function toggleDay(day) {
        onChange(payDays.includes(day) ? payDays.filter((payDay) => payDay !== day) : [...payDays, day]);
    }

    return (
        <FieldFrame
            ref={inputRef}
            label={label}
            hint={t('income.form.payDaysHint', { maxCount: MAX_PAY_DAY_COUNT })}
            errorMessage={errorMessage}
        >
            <Row wrap role="group" aria-label={label} style={styles.grid}>
                {DAYS_OF_MONTH.map((day) => {
                    const isSelected = payDays.includes(day);
                    const isMonthEnd = day === LAST_DAY_OF_MONTH;
                    return (
                        <Touchable
                            key={day}
                            role="checkbox"
                            aria-checked={isSelected}
                            onPress={() => toggleDay(day)}
                            style={isMonthEnd ? styles.wideCell : styles.cell}
                        >
                            <View style={[styles.day, isSelected && styles.selected]}>
                                <AppText variant="label" weight="semibold" color={isSelected ? 'onAccent' : 'text'}>
                                    {isMonthEnd ? t('income.form.monthEnd') : day}
                                </AppText>
                            </View>
                        </Touchable>
                    );
                })}
            </Row>
        </FieldFrame>
    );
};

const useStyles = createStyles((theme) => ({
    // Seven touch targets are wider than a card's content on a small phone.
    grid: { gap: 0, marginHorizontal: -theme.spacing.sm },
    cell: { width: '14.28%' },
    wideCell: { flexGrow: 1 },
    day: {
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: theme.sizes.disc,
        margin: theme.sizes.border,
        borderRadius: theme.radii.md,
        backgroundColor: theme.colors.neutralFill,
    },
    selected: { backgroundColor: theme.colors.accent },
}));
