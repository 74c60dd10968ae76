/** An installed app already has all its files on the phone. */
export function keepAppShell(): void {}
