import type {Clock} from '../services/Clock';
import {Emitter} from '../utils/Emitter';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

/** Holds changes in memory until `synchronize` has written them. */
export interface Repository {
  readonly hasUnsavedChanges: boolean;
  readonly hasReadFailure: boolean;
  /**
   * Reads the stored state unless it is already loaded, and then writes every
   * unsaved change. After a rejection the changes are still unsaved.
   */
  synchronize(): Promise<void>;
}

export interface StorageStatus {
  /** True from the change that queues a write until it succeeds or fails. */
  isSaving: boolean;
  /** A save failed, and its data is only in memory. */
  hasUnsavedData: boolean;
  /** The settings, the favorites or the session index could not be read. */
  hasReadFailure: boolean;
}

/** Runs storage operations one at a time, and retries failed saves. */
export class StorageQueue {
  readonly changes = new Emitter<void>();
  status: StorageStatus = {
    isSaving: false,
    hasUnsavedData: false,
    hasReadFailure: false,
  };

  private lastTask: Promise<unknown> = Promise.resolve();
  private isSyncQueued = false;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private retryController: AbortController | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly repositories: readonly Repository[],
  ) {}

  /** Runs `task` after all earlier tasks, so it sees no write in progress. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Synchronizes all repositories. Requests that wait together share a run. */
  requestSync(): void {
    this.retryController?.abort();
    this.retryController = null;
    if (!this.isSyncQueued) {
      this.isSyncQueued = true;
      void this.enqueueTask(() => this.synchronizeRepositories());
    }
    if (this.hasUnsavedChanges()) {
      this.updateStatus({isSaving: true});
    }
  }

  private async synchronizeRepositories(): Promise<void> {
    this.isSyncQueued = false;
    let hasUnsavedData = false;
    for (const repository of this.repositories) {
      try {
        await repository.synchronize();
      } catch {
        hasUnsavedData ||= repository.hasUnsavedChanges;
      }
    }
    this.finishSync(hasUnsavedData);
  }

  private finishSync(hasUnsavedData: boolean): void {
    if (!hasUnsavedData) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (!this.isSyncQueued) {
      void this.retryAfterDelay();
    }
    this.updateStatus({
      isSaving: this.isSyncQueued && this.hasUnsavedChanges(),
      hasUnsavedData,
      hasReadFailure: this.repositories.some(
        repository => repository.hasReadFailure,
      ),
    });
  }

  private async retryAfterDelay(): Promise<void> {
    const deadlineMs = this.clock.getMonotonicTimeMs() + this.retryDelayMs;
    this.retryController = new AbortController();
    if (await this.clock.waitUntil(deadlineMs, this.retryController.signal)) {
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      this.requestSync();
    }
  }

  private hasUnsavedChanges(): boolean {
    return this.repositories.some(repository => repository.hasUnsavedChanges);
  }

  private updateStatus(patch: Partial<StorageStatus>): void {
    this.status = {...this.status, ...patch};
    this.changes.emit();
  }
}
