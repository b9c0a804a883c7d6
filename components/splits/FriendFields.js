import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { MAX_FRIEND_COUNT, MAX_SPLIT_TEXT_LENGTH } from '../../rules/splits';
import { Chip, RoundButton } from '../buttons';
import { Column, Row } from '../common';
import { TextField } from '../inputs';

/** The form's `friends` array of `{ name }`, with one-tap chips for the friends of earlier splits. */
export const FriendFields = ({ control, recentNames }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { fields, append, update, remove } = useFieldArray({ control, name: 'friends' });
    const typedNames = useWatch({ control, name: 'friends' }).map((friend) => friend.name.trim());
    const unusedNames = recentNames.filter((name) => !typedNames.includes(name));

    function addRecentFriend(name) {
        const blankIndex = typedNames.indexOf('');
        if (blankIndex === -1) {
            append({ name }, { shouldFocus: false });
        } else {
            update(blankIndex, { name });
        }
    }

    return (
        <>
            {fields.map((field, index) => (
                <Row key={field.id} gap="xs" align="flex-start">
                    <Column fill>
                        <TextField
                            required
                            control={control}
                            name={`friends.${index}.name`}
                            label={t('splits.form.friend', { number: index + 1 })}
                            placeholder={t('splits.form.friendPlaceholder')}
                            maxLength={MAX_SPLIT_TEXT_LENGTH}
                            autoCapitalize="words"
                        />
                    </Column>
                    {fields.length > 1 && (
                        <Column style={styles.belowLabel}>
                            <RoundButton
                                variant="plain"
                                icon="close"
                                label={t('splits.form.removeFriend', { number: index + 1 })}
                                onPress={() => remove(index)}
                            />
                        </Column>
                    )}
                </Row>
            ))}
            {fields.length < MAX_FRIEND_COUNT && (
                <Row wrap gap="sm" style={styles.chips}>
                    <Chip icon="person-add" label={t('splits.form.addFriend')} onPress={() => append({ name: '' })} />
                    {unusedNames.map((name) => (
                        <Chip key={name} icon="add" label={name} onPress={() => addRecentFriend(name)} />
                    ))}
                </Row>
            )}
        </>
    );
};

const useStyles = createStyles((theme) => ({ belowLabel: { paddingTop: theme.spacing.xxl }, chips: { rowGap: 0 } }));
