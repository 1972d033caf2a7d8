/** A phone app carries its own code and its storage is never evicted, so there is nothing to do. */
export function keepWorkingOffline(): void {}
