/** A closed page runs nothing. */
export function scheduleBackgroundChecks(): void {}
