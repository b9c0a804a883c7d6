import { Platform } from 'react-native';
import { parseAmount, parseBalance } from '../../rules/money';
import { TextField } from './TextField';

// The iOS numeric pads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/**
 * A baht field, required by default. Its form value is text: fill it with toAmountText and read it with parseAmount,
 * or with parseBalance when `isBalance` allows zero and negative values.
 */
export const AmountField = ({ isBalance = false, ...fieldProps }) => (
    <TextField
        required
        isPrivate
        placeholder="฿"
        keyboardType={isBalance ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
        validate={isBalance ? parseBalance : parseAmount}
        {...fieldProps}
    />
);
