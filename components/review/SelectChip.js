import { useRecyclingState } from '@shopify/flash-list';
import { useAction } from '../../hooks/useAction';
import { OptionSheet } from '../modals';
import { FieldChip } from './FieldChip';

/**
 * A FieldChip that chooses in an OptionSheet. `loadOptions(services)` runs when it is pressed, so that a list of cards
 * runs no query for it; `saveValue(services, cardId, value)` stores the choice.
 */
export const SelectChip = ({ cardId, label, value, creation, loadOptions, saveValue, ...chipProps }) => {
    const [options, setOptions] = useRecyclingState(null, [cardId]);
    const openAction = useAction(loadOptions, { onSuccess: setOptions });
    const saveAction = useAction(saveValue);

    return (
        <>
            <FieldChip label={label} onPress={openAction.run} {...chipProps} />
            {options && (
                <OptionSheet
                    title={label}
                    options={options}
                    creation={creation}
                    value={value}
                    onChange={(newValue) => saveAction.run(cardId, newValue)}
                    onClose={() => setOptions(null)}
                />
            )}
        </>
    );
};
