import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormField } from '../../hooks/useFormField';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../hooks/useTheme';
import { toBangkokDate } from '../../rules/dates';
import { useIsUnlocked } from '../../stores/lockStore';
import { Row } from '../common/Row';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** A form field whose value is an instant or null, chosen with the system picker. `dateOnly` omits the time. */
export const DateTimeField = ({ label, hint, dateOnly = false, ...fieldOptions }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { DatePicker, clock } = useServices();
    const { formatDate, formatTime } = useFormatters();
    const { value, onChange, inputRef, errorMessage } = useFormField(fieldOptions);
    const [picker, setPicker] = useState(null);
    // Android shows the picker in its own window, which the lock screen cannot cover.
    const isUnlocked = useIsUnlocked();

    function togglePicker(mode) {
        setPicker(picker?.mode === mode ? null : { mode, openedAt: clock.now() });
    }

    const sharedProps = { placeholder: t('common.choose'), isInvalid: Boolean(errorMessage) };

    return (
        <FieldFrame ref={inputRef} label={label} hint={hint} errorMessage={errorMessage}>
            <Row gap="sm">
                <View style={styles.date}>
                    <PickerButton
                        {...sharedProps}
                        label={dateOnly ? label : t('common.date')}
                        icon="calendar-outline"
                        valueText={value == null ? null : formatDate(toBangkokDate(value))}
                        onPress={() => togglePicker('date')}
                    />
                </View>
                {!dateOnly && (
                    <View style={styles.time}>
                        <PickerButton
                            {...sharedProps}
                            label={t('common.time')}
                            icon="time-outline"
                            valueText={value == null ? null : formatTime(value)}
                            onPress={() => togglePicker('time')}
                        />
                    </View>
                )}
            </Row>
            {picker && isUnlocked && (
                <DatePicker
                    key={picker.mode}
                    mode={picker.mode}
                    value={value ?? picker.openedAt}
                    onChange={onChange}
                    onClose={() => setPicker(null)}
                />
            )}
        </FieldFrame>
    );
};

const useStyles = createStyles(() => ({ date: { flex: 3 }, time: { flex: 2 } }));
