import { selectRelatedPayments } from '../database/paymentQueries';
import { slipsTable } from '../database/tables';
import { getCopyProof } from '../rules/duplicates/slipCopies';

/** The stored slips that `draft` is a proven copy of, identical files first. */
async function loadCopiedSlips(sql, draft) {
    const storedDrafts = (await selectRelatedPayments(sql, draft)).flatMap((payment) => payment.drafts);
    const filterByProof = (proof) =>
        storedDrafts.filter((stored) => stored.kind === 'slip' && getCopyProof(draft, stored) === proof);
    return [...filterByProof('sameImage'), ...filterByProof('sameReference')].map((stored) => stored.slip);
}

/** An edited photo keeps its asset id, so the hash must agree too. */
function isSameAsset(slip, { assetId, imageHash }) {
    return slip.assetId === assetId && slip.imageHash === imageHash;
}

/** The stored slip that a scanned photo replaces because the slip's own image is gone, or null. */
export async function findSlipToRelink(services, draft) {
    const slips = await services.database.read((sql) => loadCopiedSlips(sql, draft));
    if (slips.some((slip) => isSameAsset(slip, draft))) return null;
    for (const slip of slips) {
        const { assetId, fileName } = slip;
        if ((await services.images.getDisplayUri({ assetId, fileName })) === null) return slip;
    }
    return null;
}

/** Resolves to the id of the stored slip that the scanned photo belongs to, relinking it if needed, or to null. */
export async function linkKnownPhoto(sql, draft, slipToRelink) {
    const slips = await loadCopiedSlips(sql, draft);
    const linkedSlip = slips.find((slip) => isSameAsset(slip, draft));
    if (linkedSlip) return linkedSlip.id;

    // A concurrent import may have relinked the slip since findSlipToRelink.
    const slip = slips.find(({ id, assetId }) => id === slipToRelink?.id && assetId === slipToRelink.assetId);
    if (!slip) return null;
    await slipsTable.update(sql, slip.id, { assetId: draft.assetId, imageHash: draft.imageHash, fileName: null });
    return slip.id;
}
