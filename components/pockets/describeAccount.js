import { findBank } from '../../rules/banks';

/** "KBank ••1234", with the pocket's kind in place of a bank that is unknown or would repeat its name. */
export function describeAccount({ t, language }, { name, kind, bankCode, accountSuffix }) {
    const bankName = findBank(bankCode)?.[language];
    const providerName = bankName && !name.includes(bankName) ? bankName : t(`pocketKinds.${kind}`);
    return accountSuffix && !name.includes(accountSuffix) ? `${providerName} ••${accountSuffix}` : providerName;
}
