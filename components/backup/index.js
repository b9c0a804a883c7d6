export { AutoBackupCard } from './AutoBackupCard';
export { BackupFileCard } from './BackupFileCard';
export { BackupNotice } from './BackupNotice';
