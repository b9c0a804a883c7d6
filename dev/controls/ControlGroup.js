import { useStore } from 'zustand';

export const ControlGroup = ({ title, children }) => (
    <section className="control-group">
        <h2>{title}</h2>
        {children}
    </section>
);

/** A checkbox for the boolean `stateKey` of the zustand `store`. */
export const StateCheckbox = ({ label, store, stateKey }) => (
    <label>
        {label}
        <input
            type="checkbox"
            checked={useStore(store, (state) => state[stateKey])}
            onChange={(event) => store.setState({ [stateKey]: event.target.checked })}
        />
    </label>
);

/** A drop-down for `stateKey` of the zustand `store`. `labelsByValue` lists its options. */
export const StateSelect = ({ label, store, stateKey, labelsByValue, onChange }) => {
    const selectedValue = useStore(store, (state) => state[stateKey]);

    function handleChange(event) {
        store.setState({ [stateKey]: event.target.value });
        onChange?.(event.target.value);
    }

    return (
        <label>
            {label}
            <select value={selectedValue} onChange={handleChange}>
                {Object.entries(labelsByValue).map(([value, optionLabel]) => (
                    <option key={value} value={value}>
                        {optionLabel}
                    </option>
                ))}
            </select>
        </label>
    );
};
