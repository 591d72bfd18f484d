import type {KeyValueStore} from '../../src/services/KeyValueStore';

export interface StoreCall {
  method: keyof KeyValueStore;
  keys: string[];
}

/** `fail` rejects without effect, and `hang` never settles, as in a crash. */
export type StoreFault = 'fail' | 'hang';

export function isWriteCall({method}: StoreCall): boolean {
  return method === 'setMany' || method === 'removeMany';
}

function getUtf8ByteCount(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** An in-memory store with injectable faults. */
export class MemoryKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  /** UTF-8 bytes of the keys and values in all successful writes. */
  bytesWritten = 0;
  failsReads = false;
  failsWrites = false;
  /** Sees every call, and can inject a fault or delay it until a promise. */
  interceptCall?: (call: StoreCall) => StoreFault | Promise<void> | undefined;

  constructor(values: Record<string, string> = {}) {
    this.values = new Map(Object.entries(values));
  }

  getSnapshot(): Record<string, string> {
    return Object.fromEntries(this.values);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runCall({method: 'getMany', keys}, () =>
      Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null])),
    );
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runCall({method: 'setMany', keys: Object.keys(entries)}, () => {
      for (const [key, value] of Object.entries(entries)) {
        this.values.set(key, value);
        this.bytesWritten += getUtf8ByteCount(key + value);
      }
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runCall({method: 'removeMany', keys}, () => {
      keys.forEach(key => this.values.delete(key));
    });
  }

  getAllKeys(): Promise<string[]> {
    return this.runCall({method: 'getAllKeys', keys: []}, () => [
      ...this.values.keys(),
    ]);
  }

  private runCall<Result>(
    call: StoreCall,
    operation: () => Result,
  ): Promise<Result> {
    const fault = this.interceptCall?.(call);
    const isFailing = isWriteCall(call) ? this.failsWrites : this.failsReads;
    if (fault === 'fail' || isFailing) {
      return Promise.reject(new Error(`Injected ${call.method} failure`));
    }
    if (fault === 'hang') {
      return new Promise(() => {});
    }
    return fault ? fault.then(operation) : Promise.resolve(operation());
  }
}
