import { useAuthenticatorState } from '../standIns/authenticator';
import { TEST_PASSCODE } from '../standIns/testPasscode';

/** Stands in for the system's biometric prompt and its passcode fallback. */
export const AuthenticationPrompt = () => {
    const prompt = useAuthenticatorState((state) => state.prompt);

    if (!prompt) return null;
    return (
        <section className="control-group system-dialog" role="dialog" aria-label="System authentication">
            <h2>{prompt.message}</h2>
            <button onClick={() => prompt.resolve('success')}>Biometrics match</button>
            <form action={() => prompt.resolve('success')}>
                <label>
                    Device passcode ({TEST_PASSCODE})
                    <input inputMode="numeric" required pattern={TEST_PASSCODE} title="Wrong passcode" />
                </label>
                <button>Enter passcode</button>
            </form>
            <button onClick={() => prompt.resolve('error')}>Sensor error</button>
            <button onClick={() => prompt.resolve('failed')}>Cancel prompt</button>
        </section>
    );
};
