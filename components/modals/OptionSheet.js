import { Button } from '../buttons/Button';
import { ListRow } from '../cards/ListRow';
import { Column } from '../common/Column';
import { Icon } from '../common/Icon';
import { Sheet } from './Sheet';

/**
 * A sheet that chooses one of `options`, each `{ value, label, detail?, icon? }`, and closes.
 * `creation` is `{ label, onPress }` for a button that creates a missing option.
 */
export const OptionSheet = ({ title, options, creation, value, onChange, onClose }) => {
    function selectOption(option) {
        onClose();
        onChange(option.value);
    }

    function createOption() {
        onClose();
        creation.onPress();
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <Column role="radiogroup" aria-label={title}>
                {options.map((option) => (
                    <ListRow
                        key={String(option.value)}
                        role="radio"
                        aria-checked={option.value === value}
                        icon={option.icon}
                        title={option.label}
                        detail={option.detail}
                        trailing={
                            <Icon name={option.value === value ? 'radio-button-on' : 'radio-button-off'} size="lg" />
                        }
                        onPress={() => selectOption(option)}
                    />
                ))}
            </Column>
            {creation && <Button variant="secondary" icon="add" label={creation.label} onPress={createOption} />}
        </Sheet>
    );
};
