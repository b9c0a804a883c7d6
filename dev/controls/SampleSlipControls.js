import { BANKS } from '../../rules/banks';
import { SATANG_PER_BAHT } from '../../rules/money';
import { renderSvg } from '../samples/renderSvg';
import { createSampleSlipSvg, DEFAULT_SLIP_FIELDS } from '../samples/slipSvg';
import { savePhoto } from '../standIns/photoLibrary';
import { ControlGroup } from './ControlGroup';
import { showPhoneMessage } from './PhoneMessage';

const TextInput = ({ label, name }) => (
    <label>
        {label}
        <input name={name} defaultValue={DEFAULT_SLIP_FIELDS[name]} maxLength={36} />
    </label>
);

const BankSelect = ({ label, name, children }) => (
    <label>
        {label}
        <select name={name}>
            {children}
            {BANKS.map((bank) => (
                <option key={bank.code} value={bank.code}>
                    {bank.en}
                </option>
            ))}
        </select>
    </label>
);

function readSlipFields(services, formData) {
    const { amount, time, qrRef, hasQr, ...textFields } = Object.fromEntries(formData);
    return {
        ...textFields,
        amountSatang: Math.round(Number(amount) * SATANG_PER_BAHT),
        occurredAt: time ? Date.parse(`${time}+07:00`) : services.clock.now(),
        qrRef: qrRef || `SAMPLE${Date.now()}`,
        hasQr: hasQr === 'on',
    };
}

export const SampleSlipControls = ({ services }) => {
    // A submit handler, unlike a form action, leaves the typed values in place for the next slip.
    async function handleSubmit(event) {
        event.preventDefault();
        const slipFields = readSlipFields(services, new FormData(event.currentTarget));
        await savePhoto(await renderSvg(createSampleSlipSvg(slipFields)));
        showPhoneMessage('The slip was saved to the photo library.');
    }

    return (
        <ControlGroup title="Draw a sample slip">
            <form onSubmit={handleSubmit}>
                <label>
                    Amount in baht
                    <input name="amount" type="number" min="0.01" step="0.01" defaultValue="65" required />
                </label>
                <label>
                    Time (empty: now)
                    <input name="time" type="datetime-local" />
                </label>
                <TextInput label="Sender" name="senderName" />
                <TextInput label="Sender’s account" name="senderAccount" />
                <BankSelect label="Sender’s bank" name="bankCode" />
                <TextInput label="Recipient" name="recipientName" />
                <TextInput label="Recipient’s account" name="recipientAccount" />
                <BankSelect label="Recipient’s bank" name="recipientBankCode">
                    <option value="">PromptPay</option>
                </BankSelect>
                <label>
                    Reference (empty: new)
                    <input name="qrRef" pattern="[A-Za-z0-9]{12,25}" title="12 to 25 letters and digits" />
                </label>
                <label>
                    Slip language
                    <select name="language">
                        <option value="th">Thai</option>
                        <option value="en">English</option>
                    </select>
                </label>
                <label>
                    Has a QR code
                    <input name="hasQr" type="checkbox" defaultChecked />
                </label>
                <button>Save the slip to the library</button>
            </form>
        </ControlGroup>
    );
};
