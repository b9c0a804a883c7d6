import { useRemoteServiceState } from '../standIns/remoteServices';
import { ControlGroup, StateCheckbox, StateSelect } from './ControlGroup';

export const RemoteServiceControls = () => (
    <ControlGroup title="Premium and assistant">
        <StateCheckbox label="App store is reachable" store={useRemoteServiceState} stateKey="isStoreReachable" />
        <StateSelect
            label="The assistant"
            store={useRemoteServiceState}
            stateKey="assistantBehavior"
            labelsByValue={{ answer: 'answers', slow: 'is too slow', refuse: 'refuses' }}
        />
    </ControlGroup>
);
