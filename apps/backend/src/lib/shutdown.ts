/** Runs `stop` once on SIGINT or SIGTERM, then exits. npm forwards signals, so one can repeat. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().then(() => process.exit(0))
    })
  }
}
