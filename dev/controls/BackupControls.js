import { useCloudState } from '../standIns/browserBackupStore';
import { ControlGroup, StateCheckbox } from './ControlGroup';

export const BackupControls = () => (
    <ControlGroup title="Cloud backup">
        <StateCheckbox label="Cloud storage is reachable" store={useCloudState} stateKey="isReachable" />
    </ControlGroup>
);
