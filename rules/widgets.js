/** A widget is visible without unlocking the app, so the lock masks it too unless the user opts out. */
export function areWidgetsMasked({ hideAmounts, lockEnabled, showWidgetAmountsWhenLocked }) {
    return hideAmounts || (lockEnabled && !showWidgetAmountsWhenLocked);
}

/** The entry of a widget timeline that applies at the instant `now`. */
export function getCurrentEntry(timeline, now) {
    return timeline.entries.filter((entry) => entry.startAt <= now).pop() ?? timeline.entries[0];
}
