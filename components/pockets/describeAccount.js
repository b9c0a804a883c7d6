import { findBank } from '../../rules/banks';

/** "KBank ••1234", with the pocket's kind in place of an unknown bank. */
export function describeAccount({ t, language }, { kind, bankCode, accountSuffix }) {
    const providerName = findBank(bankCode)?.[language] ?? t(`pocketKinds.${kind}`);
    return accountSuffix ? `${providerName} ••${accountSuffix}` : providerName;
}
