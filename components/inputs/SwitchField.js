import { useFormField } from '../../hooks/useFormField';
import { SwitchRow } from './SwitchRow';

/** A SwitchRow bound to a form. */
export const SwitchField = ({ control, name, label, hint, ...rowProps }) => {
    const { value, onChange } = useFormField({ control, name });
    return <SwitchRow title={label} detail={hint} value={Boolean(value)} onChange={onChange} {...rowProps} />;
};
