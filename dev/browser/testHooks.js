import { defineTable } from '../../database/defineTable';
import { navigationRef, openTab, useNavigationStore } from '../../stores/navigationStore';
import { useScanStore } from '../../stores/scanStore';
import { generateHistory } from '../samples/generateHistory';
import { loadSampleBudget } from '../samples/loadSampleBudget';
import { renderSvg } from '../samples/renderSvg';
import { createSampleSlipSvg } from '../samples/slipSvg';
import { setAppState } from '../standIns/appState';
import { useAuthenticatorState } from '../standIns/authenticator';
import { fetchBlob, toDataUri } from '../standIns/blobs';
import { openLink } from '../standIns/links';
import { usePhoneState } from '../standIns/phoneState';
import { removePhoto, savePhoto } from '../standIns/photoLibrary';
import { tapReminder, useReminderState } from '../standIns/reminders';
import { assistantRequests } from '../standIns/remoteServices';
import { shareImages, shareText } from '../standIns/shares';
import { useWidgetState } from '../standIns/widgets';
import { browserServices } from './services';

/** Inserts raw rows in one transaction. `rowsByTable` maps table names to rows, in foreign-key order. */
function insertRows(rowsByTable) {
    return browserServices.database.write(async (sql) => {
        for (const [tableName, rows] of Object.entries(rowsByTable)) {
            for (const row of rows) {
                await defineTable(tableName).insert(sql, row);
            }
        }
    });
}

/** Resolves to the data URI of a slip with the `fields` of createSampleSlipSvg, paid now by default. */
async function drawSampleSlip(fields) {
    return toDataUri(await renderSvg(createSampleSlipSvg({ occurredAt: browserServices.clock.now(), ...fields })));
}

/** What browser tests and the benchmark reach as `window.slipjai`. */
export const testHooks = {
    services: browserServices,
    navigationRef,
    openTab,
    insertRows,
    setAppState,
    generateHistory: (options) => generateHistory(browserServices, options),
    loadSampleBudget: (toSatang) => loadSampleBudget(browserServices, toSatang),
    setPhoneState: (changes) => usePhoneState.setState(changes),
    isNavigationReady: () => useNavigationStore.getState().isNavigationReady,
    getPromptCount: () => useAuthenticatorState.getState().promptCount,
    selectRows: (statement, params) => browserServices.database.read((sql) => sql.getAll(statement, params)),
    drawSampleSlip,
    /** Resolves to the new photo's asset id. `fields` are those of a createPhotoCatalog record. */
    addPhoto: async (uri, fields) => savePhoto(await fetchBlob(uri), fields),
    removePhoto,
    isScanning: () => useScanStore.getState().isScanning,
    openLink,
    shareImages,
    shareText,
    tapReminder,
    listReminders: () => useReminderState.getState().reminders,
    getWidgetTimeline: () => useWidgetState.getState().timeline,
    getAssistantRequests: () => assistantRequests,
};
