import { AppText } from '../common/AppText';
import { Column } from '../common/Column';

/** The label above a form control, and its error or hint beneath. */
export const FieldFrame = ({ label, hint, errorMessage, children }) => (
    <Column gap="xs">
        <AppText variant="label" weight="semibold">
            {label}
        </AppText>
        {children}
        {Boolean(errorMessage) && (
            <AppText role="alert" variant="detail" color="red">
                {errorMessage}
            </AppText>
        )}
        {!errorMessage && Boolean(hint) && (
            <AppText variant="detail" color="secondary">
                {hint}
            </AppText>
        )}
    </Column>
);
