/**
 * Resolves on Ctrl-C, SIGTERM or a closed terminal. From this call on, those no longer end the process.
 * A repeat is not "stop harder": under npm, one Ctrl-C arrives twice.
 */
export function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });
}
