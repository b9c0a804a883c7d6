import { useImperativeHandle } from 'react';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';

/**
 * The label above a form control, and its error or hint beneath. The form focuses its first invalid field, so a
 * control that cannot take the focus passes its `inputRef` as `ref` to be scrolled into view instead.
 */
export const FieldFrame = ({ ref, label, hint, errorMessage, children }) => {
    const { viewRef, scrollIntoView } = useScrollIntoView();
    useImperativeHandle(ref, () => ({ focus: scrollIntoView }));

    return (
        <Column ref={viewRef} collapsable={false} gap="xs">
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
};
