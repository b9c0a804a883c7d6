import { useTranslation } from 'react-i18next';
import { isStatement } from '../../rules/dues';
import { ListRow } from '../cards';
import { Amount } from '../common';
import { DueStatus } from './DueStatus';
import { DueTickButton } from './DueTickButton';

function describeDue(t, due) {
    if (due.kind === 'plan') {
        return t('plans.instalmentOf', { number: due.instalmentNumber, totalCount: due.totalCount });
    }
    return isStatement(due) ? t('bills.statement') : null;
}

/** One due date of a bill or plan, with its tick. `showName={false}` is for a card that already names the plan. */
export const DueRow = ({ due, cycle, showName = true, onPress }) => {
    const { t } = useTranslation();
    const description = describeDue(t, due);

    return (
        <ListRow
            testID="due-row"
            title={showName ? due.name : t('plans.instalment', { number: due.instalmentNumber })}
            detail={showName && description}
            trailing={
                <Amount
                    variant="label"
                    satang={due.tick?.paidSatang ?? due.amountSatang}
                    color={due.tick ? 'muted' : 'text'}
                />
            }
            control={<DueTickButton due={due} />}
            onPress={onPress}
        >
            <DueStatus due={due} cycle={cycle} />
        </ListRow>
    );
};
