import { noop } from 'es-toolkit';

import { ApiError } from '@/api/ApiError';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

interface WorkSource<Task> {
  findNextTask: () => Task | undefined;
  /** Removes or changes `task` if it resolves. If it rejects, the task is tried again later. */
  runTask: (task: Task, signal: AbortSignal) => Promise<void>;
}

/** Runs the tasks of one queue in order, and retries a failed task with exponential backoff. */
export class QueueWorker<Task> {
  private readonly abortController = new AbortController();
  private activeRun: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(private readonly source: WorkSource<Task>) {}

  /** Runs the tasks now. Resolves when none is left, and rejects with the error of one that failed. */
  flush(): Promise<void> {
    this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    return this.startRun();
  }

  /** Runs the tasks in the background, unless the worker is waiting to retry. */
  schedule(): void {
    if (this.retryTimer === undefined) this.startRun().catch(noop);
  }

  /** Aborts the running task and waits for it to end. A stopped worker cannot be restarted. */
  async stop(): Promise<void> {
    this.abortController.abort();
    await this.activeRun?.catch(noop);
    clearTimeout(this.retryTimer);
  }

  private async startRun(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    const task = this.findNextTask();
    if (task) this.activeRun ??= this.runTasks(task);
    await this.activeRun;
  }

  private findNextTask(): Task | undefined {
    return this.abortController.signal.aborted ? undefined : this.source.findNextTask();
  }

  private async runTasks(firstTask: Task): Promise<void> {
    try {
      for (let task: Task | undefined = firstTask; task; task = this.findNextTask()) {
        await this.source.runTask(task, this.abortController.signal);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch (error) {
      this.scheduleRetry(error instanceof ApiError ? error.retryAfterMs : 0);
      throw error;
    } finally {
      this.activeRun = undefined;
    }
  }

  private scheduleRetry(minDelayMs: number): void {
    this.retryTimer = setTimeout(() => this.startRun().catch(noop), Math.max(this.retryDelayMs, minDelayMs));
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
