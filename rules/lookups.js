import { AppError } from './AppError';

/** The item with the lowest `getValue(item)`, or null when `items` is empty. A tie gives the first item. */
export function findMinBy(items, getValue) {
    if (items.length === 0) return null;
    return items.reduce((minItem, item) => (getValue(item) < getValue(minItem) ? item : minItem));
}

export function findById(records, id) {
    return records.find((record) => record.id === id) ?? null;
}

/** Returns the element of `records` with that `id`. Throws when another screen or task has deleted it. */
export function getRecord(records, id, getId = (record) => record.id) {
    const record = records.find((candidate) => getId(candidate) === id);
    if (!record) {
        throw new AppError('budget.errors.notFound', `No record has id ${id}`);
    }
    return record;
}
