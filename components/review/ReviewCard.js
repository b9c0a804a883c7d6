import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { isUnreadable } from '../../rules/reviewQueue';
import { confirmWithUndo, deleteWithUndo } from '../../stores/undoableActions';
import { BillMatchAction } from '../bills';
import { Button } from '../buttons';
import { Column, Row } from '../common';
import { ShareMatchAction } from '../splits';
import { CardAssumptions } from './CardAssumptions';
import { CardChips } from './CardChips';
import { CardHeadline } from './CardHeadline';
import { CardNotes } from './CardNotes';
import { PaymentThumbnail } from './PaymentThumbnail';
import { SamePaymentQuestion } from './SamePaymentQuestion';
import { SwipeableCard } from './SwipeableCard';
import { useCardSwipe } from './useCardSwipe';

const CONFIRM_HINT = { icon: 'checkmark-circle', tone: 'success' };
const EDIT_HINT = { icon: 'create', tone: 'info' };
const BLOCKED_HINT = { icon: 'help-circle', tone: 'warning' };

/** One pending transaction. Confirming an incomplete card opens the form instead. */
export const ReviewCard = ({ card }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const confirmAction = useAction(confirmWithUndo);
    const deleteAction = useAction(deleteWithUndo);
    const isConfirmable = card.blockers.length === 0;
    const isIncomplete = !isConfirmable && !card.question;

    const openForm = () => navigation.navigate('TransactionForm', { transactionId: card.id });
    const confirmCard = () => confirmAction.run(card.id);
    const swipe = useCardSwipe({
        itemId: card.id,
        removesItem: isConfirmable,
        onSwipeRight: isIncomplete ? openForm : confirmCard,
        onSwipeLeft: openForm,
    });

    const editButton = { label: t('common.edit'), icon: 'create-outline', variant: 'secondary', onPress: openForm };
    const confirmButton = { label: t('common.confirm'), icon: 'checkmark', onPress: swipe.swipeRight };
    const deleteButton = { label: t('common.delete'), variant: 'neutral', onPress: () => deleteAction.run(card.id) };
    const fillInButton = { label: t('review.fillIn'), icon: 'create-outline', onPress: openForm };
    const buttons = isIncomplete
        ? [deleteButton, fillInButton]
        : [editButton, ...(isConfirmable ? [confirmButton] : [])];

    return (
        <SwipeableCard
            testID="review-card"
            gap="sm"
            swipe={swipe}
            rightHint={isConfirmable ? CONFIRM_HINT : BLOCKED_HINT}
            leftHint={EDIT_HINT}
        >
            <Row>
                <PaymentThumbnail payment={card} />
                <Column
                    fill
                    accessible
                    accessibilityActions={buttons.map(({ label }) => ({ name: label, label }))}
                    onAccessibilityAction={({ nativeEvent }) =>
                        buttons.find(({ label }) => label === nativeEvent.actionName).onPress()
                    }
                >
                    <CardHeadline card={card} />
                </Column>
            </Row>
            {!isUnreadable(card) && (
                <>
                    <CardNotes card={card} />
                    <CardAssumptions card={card} />
                    <CardChips card={card} onEdit={openForm} />
                </>
            )}
            {card.question && <SamePaymentQuestion card={card} />}
            {isConfirmable && card.direction !== 'in' && <BillMatchAction transaction={card} />}
            {!card.question && <ShareMatchAction key={card.id} transaction={card} />}
            <Row gap="sm">
                {buttons.map((button) => (
                    <Button key={button.label} fill compact {...button} />
                ))}
            </Row>
        </SwipeableCard>
    );
};
