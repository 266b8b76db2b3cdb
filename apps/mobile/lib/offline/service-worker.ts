export function keepAppOffline(): void {
  // An installed app carries its own code.
}
