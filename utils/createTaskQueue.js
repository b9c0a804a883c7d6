/** Returns `enqueue(task)`, which runs async tasks one at a time in call order and returns each task's own promise. */
export function createTaskQueue() {
    let queueTail = Promise.resolve();

    return function enqueue(task) {
        const taskResult = queueTail.then(() => task());
        queueTail = Promise.allSettled([taskResult]);
        return taskResult;
    };
}
