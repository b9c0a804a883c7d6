/**
 * Imports slips, alerts and entries. Each import is one database transaction, and resolves to
 * `{ outcome, transactionId, slipId, reading, hasQuestion }`, where `outcome` is one of:
 *
 * - 'created': a new pending card.
 * - 'merged': further evidence of `transactionId`.
 * - 'duplicate': a discarded copy of `transactionId`.
 * - 'deleted': a copy of a payment that the user deleted; restoreDeletedTransaction takes its `transactionId`.
 * - 'ignored': not a payment, or a photo that the ledger already holds.
 *
 * The option `beforeCommit(sql, result)` runs inside that transaction, whatever the outcome.
 */
import { hasOpenQuestion } from '../database/reviewQueries';
import { slipsTable } from '../database/tables';
import { parseAlert } from '../rules/alerts';
import { createAlertDraft, createSlipDraft } from '../rules/drafts';
import { normalizeText } from '../rules/text';
import { checkTypedEntry, recordEvidence } from './evidenceWrites';
import { insertTransaction } from './ledgerWrites';
import { readImage } from './slipReading';
import { findSlipToRelink, linkKnownPhoto } from './slipRelinking';

const IGNORED_RESULT = { outcome: 'ignored', transactionId: null, slipId: null, reading: null, hasQuestion: false };

function commitImport(services, recordPayment, { beforeCommit, notify }) {
    return services.database.write(
        async (sql) => {
            const result = { ...IGNORED_RESULT, ...(await recordPayment(sql)) };
            result.hasQuestion = result.outcome === 'created' && (await hasOpenQuestion(sql, result.transactionId));
            await beforeCommit?.(sql, result);
            return result;
        },
        { notify },
    );
}

async function recordSlip(services, sql, draft, { fileName = null } = {}) {
    const { reading, imageHash, assetId } = draft;
    const slipId = services.crypto.createId();
    await slipsTable.insert(sql, {
        id: slipId,
        assetId,
        fileName,
        imageHash,
        qrRef: reading.qrRef,
        bankCode: reading.bankCode,
        parsed: reading,
        readState: reading.readState,
        createdAt: services.clock.now(),
    });
    return { ...(await recordEvidence(services, sql, { ...draft, slipId })), slipId, reading };
}

async function importScannedPhoto(services, { source, reading, imageHash }, beforeCommit) {
    if (!reading.isSlip) return commitImport(services, () => ({ reading }), { beforeCommit, notify: false });

    const draft = createSlipDraft(reading, { source: 'slip', imageHash, assetId: source.assetId });
    const slipToRelink = await findSlipToRelink(services, draft);
    async function recordPhoto(sql) {
        const slipId = await linkKnownPhoto(sql, draft, slipToRelink);
        return slipId === null ? recordSlip(services, sql, draft) : { slipId, reading };
    }
    return commitImport(services, recordPhoto, { beforeCommit });
}

async function importChosenImage(services, { source, reading, imageHash }, beforeCommit) {
    const draft = createSlipDraft(reading, { source: 'share', imageHash });
    // If the commit fails, the next launch deletes the copy that no slip refers to.
    const fileName = imageHash === null ? null : await services.images.saveCopy(source);
    return commitImport(services, (sql) => recordSlip(services, sql, draft, { fileName }), { beforeCommit });
}

/** The part of importImage that follows the reader. `image` is `{ source, reading, imageHash }`. */
export function importReading(services, image, { origin, beforeCommit }) {
    return origin === 'scan'
        ? importScannedPhoto(services, image, beforeCommit)
        : importChosenImage(services, image, beforeCommit);
}

/** `origin` is 'scan', 'picker' or 'share'. A picked or shared image is recorded even when it cannot be read. */
export async function importImage(services, source, options) {
    const { reading, imageHash } = await readImage(services, source, { isSlipExpected: options.origin !== 'scan' });
    return importReading(services, { source, reading, imageHash }, options);
}

/** Text that is not a payment, such as an OTP, is not stored. The result's `reading` is the parsed alert. */
export async function importAlert(services, text, { receivedAt = services.clock.now(), beforeCommit } = {}) {
    const alert = parseAlert(text, { receivedAt });
    if (alert === null) return commitImport(services, () => ({}), { beforeCommit, notify: false });

    const draft = createAlertDraft(alert, { source: 'sms', alertText: normalizeText(text) });
    const recordAlert = async (sql) => ({ ...(await recordEvidence(services, sql, draft)), reading: alert });
    return commitImport(services, recordAlert, { beforeCommit });
}

/** Adds a spoken or typed payment as a pending card. `fields` are transaction columns. */
export function importDraft(services, fields, { beforeCommit } = {}) {
    async function recordEntry(sql) {
        const transactionId = await insertTransaction(services, sql, { ...fields, status: 'pending' });
        await checkTypedEntry(services, sql, transactionId);
        return { outcome: 'created', transactionId };
    }
    return commitImport(services, recordEntry, { beforeCommit });
}
