import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const TIME_ZONE = 'Asia/Bangkok';

const DialogPicker = ({ mode, value, onChange, onClose }) => {
    const openDialog = useEffectEvent(() => {
        DateTimePickerAndroid.open({
            mode,
            value: new Date(value),
            is24Hour: true,
            timeZoneName: TIME_ZONE,
            onDismiss: onClose,
            onValueChange(event, date) {
                onClose();
                onChange(date.getTime());
            },
        });
    });

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
};

const InlinePicker = ({ mode, value, onChange }) => {
    // The wheel reports only changes, so an empty field could never take the value that it opens on.
    const selectInitialValue = useEffectEvent(() => onChange(value));
    useEffect(() => {
        selectInitialValue();
    }, []);

    return (
        <DateTimePicker
            display="spinner"
            mode={mode}
            value={new Date(value)}
            timeZoneName={TIME_ZONE}
            onValueChange={(event, date) => onChange(date.getTime())}
        />
    );
};

/** Changes the date or the time (`mode`) of the instant `value`, in Bangkok time. */
export const DatePicker = Platform.OS === 'ios' ? InlinePicker : DialogPicker;
