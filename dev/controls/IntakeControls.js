import { createLink } from '../../rules/links';
import { openLink } from '../standIns/links';
import { shareImages, shareText } from '../standIns/shares';
import { useSpeechState } from '../standIns/speech';
import { ControlGroup, StateCheckbox } from './ControlGroup';
import { WidgetPreviews } from './WidgetPreviews';

const SAMPLE_ALERT = 'บช X-6789 เงินออก 120.00 คงเหลือ 17,880.00 บ.';

function handleChosenImages({ target }) {
    shareImages([...target.files].map((file) => URL.createObjectURL(file)));
    target.value = '';
}

export const IntakeControls = ({ services }) => (
    <>
        <ControlGroup title="Share and automate">
            <label>
                Share slips
                <input type="file" accept="image/*" multiple onChange={handleChosenImages} />
            </label>
            <form action={(formData) => shareText(formData.get('text'))}>
                <textarea name="text" aria-label="Text to share" rows={2} defaultValue={SAMPLE_ALERT} />
                <button>Share this SMS</button>
            </form>
            <form action={(formData) => openLink(formData.get('url'))}>
                <input name="url" aria-label="Link to open" defaultValue={createLink('scan')} />
                <button>Open this link</button>
            </form>
        </ControlGroup>
        <ControlGroup title="Speech">
            <label>
                The microphone hears
                <input
                    value={useSpeechState((state) => state.spokenText)}
                    onChange={({ target }) => useSpeechState.setState({ spokenText: target.value })}
                />
            </label>
            <StateCheckbox label="Has an offline speech model" store={useSpeechState} stateKey="hasOfflineModel" />
            <StateCheckbox label="Microphone allowed" store={useSpeechState} stateKey="isMicrophoneAllowed" />
        </ControlGroup>
        <ControlGroup title="Widgets">
            <WidgetPreviews services={services} />
        </ControlGroup>
    </>
);
