import { defineTable } from '../../database/defineTable';
import { navigationRef, openTab, useNavigationStore } from '../../stores/navigationStore';
import { generateHistory } from '../samples/generateHistory';
import { loadSampleBudget } from '../samples/loadSampleBudget';
import { setAppState } from '../standIns/appState';
import { useAuthenticatorState } from '../standIns/authenticator';
import { usePhoneState } from '../standIns/phoneState';
import { browserServices, FEATURE_STAND_INS } from './services';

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
    ...Object.assign({}, ...FEATURE_STAND_INS.map((standIns) => standIns.testHooks)),
};
