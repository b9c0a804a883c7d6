import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useSetting } from '../../hooks/useSetting';
import { LOCK_DELAY_OPTIONS_SECONDS } from '../../rules/lock';
import { setLockEnabled, useLockStore } from '../../stores/lockStore';
import { ListCard } from '../cards';
import { Notice } from '../common';
import { SettingChoiceRow } from './SettingChoiceRow';
import { SettingSwitchRow } from './SettingSwitchRow';

export const LockSettingsCard = () => {
    const { t } = useTranslation();
    const lockEnabled = useSetting('lockEnabled');
    const isPasscodeMissing = useLockStore((state) => state.isPasscodeMissing);
    const lockAction = useAction(setLockEnabled);
    const delayOptions = LOCK_DELAY_OPTIONS_SECONDS.map((seconds) => ({
        value: seconds,
        label: seconds === 0 ? t('settings.lockAtOnce') : t('settings.lockAfterMinutes', { count: seconds / 60 }),
    }));

    return (
        <>
            {lockEnabled && isPasscodeMissing && <Notice tone="warning" message={t('lock.passcodeRemoved')} />}
            <ListCard>
                <SettingSwitchRow settingKey="lockEnabled" icon="finger-print" onChange={lockAction.run} />
                {lockEnabled && (
                    <SettingChoiceRow
                        settingKey="lockDelaySeconds"
                        icon="timer"
                        title={t('settings.lockDelay')}
                        options={delayOptions}
                    />
                )}
                {lockEnabled && <SettingSwitchRow settingKey="showWidgetAmountsWhenLocked" icon="apps" />}
                <SettingSwitchRow settingKey="hideAmounts" icon="eye-off" />
            </ListCard>
        </>
    );
};
