import { useTranslation } from 'react-i18next';
import { AutoBackupCard, BackupFileCard } from '../components/backup';
import { Notice, Page, Section } from '../components/common';
import { useServices } from '../hooks/useServices';

export default function BackupScreen() {
    const { t } = useTranslation();
    const { backupStore } = useServices();

    return (
        <Page title={t('menu.Backup.title')}>
            <Notice icon="lock-closed" message={t('backup.explanation')} />
            <Section title={t('backup.fileSection')}>
                <BackupFileCard />
            </Section>
            <Section title={t('backup.autoSection')}>
                {backupStore ? <AutoBackupCard /> : <Notice tone="neutral" message={t('backup.errors.storeMissing')} />}
            </Section>
        </Page>
    );
}
