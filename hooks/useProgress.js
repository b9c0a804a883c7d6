import { useState } from 'react';

const PROGRESS_STEP_COUNT = 50;

/**
 * `trackProgress(task)` runs `task(onProgress)`. `fraction` is its progress from 0 to 1, and null while nothing runs.
 * The fraction is rounded, so that a task which reports thousands of times causes few renders.
 */
export function useProgress() {
    const [fraction, setFraction] = useState(null);

    async function trackProgress(task) {
        setFraction(0);
        try {
            return await task((value) => setFraction(Math.round(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT));
        } finally {
            setFraction(null);
        }
    }

    return { fraction, trackProgress };
}
