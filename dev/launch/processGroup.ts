import type { Writable } from 'node:stream';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

export interface ProcessGroup {
  /** Aborts when all processes have exited. */
  exitSignal: AbortSignal;
  stop(): Promise<void>;
}

/** Starts `commands`. The first exit, or Ctrl-C, ends all of them. */
export function startProcessGroup(
  commands: ConcurrentlyCommandInput[],
  outputStream: Writable,
): ProcessGroup {
  const group = concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
    padPrefix: true,
    outputStream,
  });
  const exitController = new AbortController();
  const exit = Promise.allSettled([group.result]).then(() =>
    exitController.abort(),
  );
  return {
    exitSignal: exitController.signal,
    async stop() {
      group.commands.forEach(command => command.kill());
      await exit;
    },
  };
}
