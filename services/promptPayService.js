import { canReceivePromptPay, parsePromptPayId } from '../rules/promptPay';
import { getPromptPayLink, linkPromptPayId } from './accountService';
import { listActivePockets } from './pocketService';

/** The stored ID and its pocket. Without a link, a pocket is preselected only when no other could be meant. */
export async function getPromptPayDefaults(services) {
    const link = await getPromptPayLink(services);
    const pocketIds = (await listActivePockets(services)).filter(canReceivePromptPay).map((pocket) => pocket.id);
    const onlyPocketId = pocketIds.length === 1 ? pocketIds[0] : null;
    return {
        promptPayId: services.settings.get().promptPayId,
        pocketId: pocketIds.includes(link?.pocketId) ? link.pocketId : onlyPocketId,
    };
}

/** Stores the typed ID and links it to the pocket that receives payments made to it. */
export async function savePromptPayId(services, { promptPayId: typedId, pocketId }) {
    const promptPayId = parsePromptPayId(typedId);
    await linkPromptPayId(services, { promptPayId, pocketId });
    await services.settings.update({ promptPayId });
}

export async function removePromptPayId(services) {
    await linkPromptPayId(services, { promptPayId: null, pocketId: null });
    await services.settings.update({ promptPayId: '' });
}
