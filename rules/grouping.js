/** Splits `items` into arrays that share a key. Groups and their items keep the order of `items`. */
export function groupByKey(items, getKey) {
    const groupsByKey = new Map();
    for (const item of items) {
        const key = getKey(item);
        if (!groupsByKey.has(key)) groupsByKey.set(key, []);
        groupsByKey.get(key).push(item);
    }
    return [...groupsByKey.values()];
}
