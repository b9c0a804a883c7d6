import { useState } from 'react';
import { BANKS } from '../../rules/banks';
import { SATANG_PER_BAHT } from '../../rules/money';
import { renderSvg } from '../samples/renderSvg';
import { createSampleSlipSvg, DEFAULT_SLIP_FIELDS } from '../samples/slipSvg';
import { savePhoto } from '../standIns/photoLibrary';
import { shareImages } from '../standIns/shares';
import { ControlGroup } from './ControlGroup';
import { showPhoneMessage } from './PhoneMessage';

const FIELDS_BY_PAYER = {
    user: { ...DEFAULT_SLIP_FIELDS, recipientAccount: 'xxx-xxx-9021' },
    friend: {
        senderName: 'น.ส. สุภาพร แก้วใส',
        senderAccount: 'xxx-xxx402-6',
        bankCode: '014',
        recipientName: DEFAULT_SLIP_FIELDS.senderName,
        recipientAccount: 'xxx-xxx-5678',
    },
};

const TextInput = ({ label, name, defaults }) => (
    <label>
        {label}
        <input name={name} defaultValue={defaults[name]} maxLength={36} />
    </label>
);

const BankSelect = ({ label, name, defaults, children }) => (
    <label>
        {label}
        <select name={name} defaultValue={defaults[name]}>
            {children}
            {BANKS.map((bank) => (
                <option key={bank.code} value={bank.code}>
                    {bank.en}
                </option>
            ))}
        </select>
    </label>
);

const PartyInputs = ({ defaults }) => (
    <>
        <TextInput label="Sender" name="senderName" defaults={defaults} />
        <TextInput label="Sender’s account" name="senderAccount" defaults={defaults} />
        <BankSelect label="Sender’s bank" name="bankCode" defaults={defaults} />
        <TextInput label="Recipient" name="recipientName" defaults={defaults} />
        <TextInput label="Recipient’s account" name="recipientAccount" defaults={defaults} />
        <BankSelect label="Recipient’s bank" name="recipientBankCode" defaults={defaults}>
            <option value="">PromptPay</option>
        </BankSelect>
    </>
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
    const [payer, setPayer] = useState('user');

    // A submit handler, unlike a form action, leaves the typed values in place for the next slip.
    async function handleSubmit(event) {
        event.preventDefault();
        const slipFields = readSlipFields(services, new FormData(event.currentTarget));
        const image = await renderSvg(createSampleSlipSvg(slipFields));
        if (event.nativeEvent.submitter.value === 'share') {
            await shareImages([URL.createObjectURL(image)]);
        } else {
            await savePhoto(image);
            showPhoneMessage('The slip was saved to the photo library.');
        }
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
                <label>
                    Paid by
                    <select value={payer} onChange={({ target }) => setPayer(target.value)}>
                        <option value="user">me</option>
                        <option value="friend">a friend or customer</option>
                    </select>
                </label>
                <PartyInputs key={payer} defaults={FIELDS_BY_PAYER[payer]} />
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
                <button value="share">Share the slip to the app</button>
            </form>
        </ControlGroup>
    );
};
