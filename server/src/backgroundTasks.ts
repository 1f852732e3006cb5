import type { Logger } from 'pino';

/** Tracks work that outlives its request, so that failures are logged and shutdown can wait. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<void>>();
  private readonly shutdownController = new AbortController();

  /** Aborted on shutdown. A long task checks it between batches. */
  readonly shutdownSignal: AbortSignal = this.shutdownController.signal;

  constructor(private readonly logger: Logger) {}

  start(taskName: string, task: () => void | Promise<void>): void {
    const promise = this.runTask(taskName, task).finally(() => this.runningTasks.delete(promise));
    this.runningTasks.add(promise);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) await Promise.all(this.runningTasks);
  }

  async close(): Promise<void> {
    this.shutdownController.abort();
    await this.waitUntilIdle();
  }

  private async runTask(taskName: string, task: () => void | Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.logger.error({ err: error, taskName }, 'Background task failed');
    }
  }
}
