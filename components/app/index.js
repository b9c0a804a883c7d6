export { BackgroundTasks } from './BackgroundTasks';
export { DatabaseGate } from './DatabaseGate';
export { FailureView } from './FailureView';
export { SettingsGate } from './SettingsGate';
