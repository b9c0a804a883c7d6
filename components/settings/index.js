export { GeneralSettingsCard } from './GeneralSettingsCard';
export { LinkList } from './LinkList';
export { LockSettingsCard } from './LockSettingsCard';
export { PromptPayForm } from './PromptPayForm';
