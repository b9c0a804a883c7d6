import { selectPendingSummary } from '../database/reviewQueries';

/** `{ count, totalSatang }` of the transactions that wait in the review queue. */
export function getPendingSummary(services) {
    return services.database.read(selectPendingSummary);
}
