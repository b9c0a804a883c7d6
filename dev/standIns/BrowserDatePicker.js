import { toBangkokIsoString } from '../../rules/dates';

/** Stands in for the system date and time picker with the browser's own input. */
export const BrowserDatePicker = ({ mode, value, onChange, onClose }) => {
    const isoString = toBangkokIsoString(value);
    const currentParts = { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };

    function applySelection(formData) {
        const { date, time } = { ...currentParts, [mode]: formData.get('selection') };
        onChange(Date.parse(`${date}T${time}+07:00`));
        onClose();
    }

    return (
        <form className="system-picker" action={applySelection}>
            <input aria-label="System picker" name="selection" type={mode} defaultValue={currentParts[mode]} required />
            <button>OK</button>
        </form>
    );
};
