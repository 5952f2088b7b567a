// A phone holds all of its code and is updated by its system, so only the `.pwa` twin has work to do.

export function loadAhead(_load: () => Promise<void>): void {}

export function restartApp(): void {}

export function keepInstalled(_isAtHome: () => boolean): void {}
