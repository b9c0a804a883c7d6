import { createStyles } from '../../hooks/useTheme';
import { Chip } from '../buttons/Chip';
import { Row } from '../common/Row';

/** A single choice among wrapping chips. `options` are `{ value, label, icon? }`; `label` names the group. */
export const ChipGroup = ({ label, options, value, onChange }) => {
    const styles = useStyles();

    return (
        <Row wrap gap="sm" role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role="radio"
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
};

const useStyles = createStyles(() => ({ group: { rowGap: 0 } }));
