import { toBangkokIsoString } from '../../rules/dates';
import { eraseAllData } from '../../services/privacyService';
import { stopScan } from '../../stores/scanStore';
import { loadSampleBudget } from '../samples/loadSampleBudget';
import { setAppState, useAppState } from '../standIns/appState';
import { usePhoneState } from '../standIns/phoneState';
import { clearPhotoLibrary } from '../standIns/photoLibrary';
import { ControlGroup, StateCheckbox, StateSelect } from './ControlGroup';

const resumeApp = () => setAppState('active');

function setClock(formData) {
    const wallClockText = formData.get('time');
    usePhoneState.setState({ clockOffsetMs: wallClockText ? Date.parse(`${wallClockText}+07:00`) - Date.now() : 0 });
    resumeApp();
}

async function resetInstallation(services) {
    await stopScan();
    await eraseAllData(services);
    await clearPhotoLibrary();
    localStorage.clear();
    usePhoneState.setState({ ...usePhoneState.getInitialState(), hasSamplePhotos: false });
    location.reload();
}

export const PhoneControls = ({ services }) => {
    usePhoneState((state) => state.clockOffsetMs);

    return (
        <ControlGroup title="Phone">
            <StateSelect
                label="App is"
                store={useAppState}
                stateKey="currentState"
                labelsByValue={{ active: 'in front', inactive: 'in the app switcher', background: 'in the background' }}
            />
            <StateSelect
                label="System language"
                store={usePhoneState}
                stateKey="languageCode"
                labelsByValue={{ '': 'as the browser', th: 'Thai', en: 'English' }}
                onChange={resumeApp}
            />
            <StateCheckbox label="Has a passcode" store={usePhoneState} stateKey="hasPasscode" />
            <StateCheckbox label="Online" store={usePhoneState} stateKey="isOnline" />
            <form action={setClock}>
                <label>
                    Bangkok time
                    <input
                        type="datetime-local"
                        name="time"
                        defaultValue={toBangkokIsoString(services.clock.now()).slice(0, 16)}
                    />
                </label>
                <button>Set the clock</button>
            </form>
            <button onClick={() => loadSampleBudget(services)}>Load a sample budget</button>
            <button onClick={() => resetInstallation(services)}>Reset to a fresh install</button>
        </ControlGroup>
    );
};
