import { Keyboard } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { useFieldStyles } from './useFieldStyles';

/** A field-shaped button that shows `valueText`, or `placeholder` without one, and opens a picker. */
export const PickerButton = ({ label, valueText, placeholder, icon = 'chevron-down', isInvalid, onPress }) => {
    const fieldStyles = useFieldStyles();
    const text = valueText ?? placeholder;

    function handlePress() {
        Keyboard.dismiss();
        onPress();
    }

    return (
        <Touchable
            label={`${label}: ${text}`}
            onPress={handlePress}
            style={[fieldStyles.box, isInvalid && fieldStyles.invalid]}
        >
            <Row gap="xs">
                <Column fill>
                    <AppText color={valueText ? 'text' : 'muted'}>{text}</AppText>
                </Column>
                <Icon name={icon} color="secondary" />
            </Row>
        </Touchable>
    );
};
