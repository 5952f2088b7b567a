// A browser runs no checks for a closed page.

export function defineBackgroundCheck(): void {}

export function scheduleBackgroundCheck(): void {}
