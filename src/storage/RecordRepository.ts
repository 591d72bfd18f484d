import type * as v from 'valibot';
import type {KeyValueStore} from '../services/KeyValueStore';
import {Emitter} from '../utils/Emitter';
import {parseRecord} from './parseRecord';
import type {Repository} from './StorageQueue';

export interface RecordDefinition<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
  /** The usable part of stored `text` that does not match `schema`. */
  recoverValue(text: string): Value;
}

/** One value under one key: the settings or the favorites. */
export class RecordRepository<Value> implements Repository {
  readonly changes = new Emitter<void>();
  value: Value;
  loadStatus: 'loading' | 'loaded' | 'failed' = 'loading';

  /** Applied again to the stored value when they precede its load. */
  private unsavedUpdates: ((value: Value) => Value)[] = [];
  private unreadableText: string | null = null;

  constructor(
    private readonly store: KeyValueStore,
    private readonly definition: RecordDefinition<Value>,
  ) {
    this.value = definition.defaultValue;
  }

  get hasUnsavedChanges(): boolean {
    return this.unsavedUpdates.length > 0;
  }

  get hasReadFailure(): boolean {
    return this.loadStatus === 'failed' || this.unreadableText !== null;
  }

  updateValue(update: (value: Value) => Value): void {
    this.value = update(this.value);
    this.unsavedUpdates.push(update);
    this.changes.emit();
  }

  /** Makes the next save replace an unreadable record with its usable part. */
  repairRecord(): void {
    if (this.unreadableText !== null) {
      this.updateValue(value => value);
    }
  }

  async synchronize(): Promise<void> {
    if (this.loadStatus !== 'loaded') {
      await this.loadValue();
    }
    if (this.hasUnsavedChanges) {
      await this.saveValue();
    }
  }

  private async loadValue(): Promise<void> {
    const {key} = this.definition;
    try {
      const values = await this.store.getMany([key]);
      this.value = this.unsavedUpdates.reduce(
        (value, update) => update(value),
        this.decodeValue(values[key] ?? null),
      );
      this.loadStatus = 'loaded';
    } catch (error) {
      this.loadStatus = 'failed';
      throw error;
    } finally {
      this.changes.emit();
    }
  }

  private decodeValue(text: string | null): Value {
    if (text === null) {
      return this.definition.defaultValue;
    }
    const value = parseRecord(this.definition.schema, text);
    this.unreadableText = value === null ? text : null;
    return value ?? this.definition.recoverValue(text);
  }

  private async saveValue(): Promise<void> {
    const {key} = this.definition;
    const updateCount = this.unsavedUpdates.length;
    const batch = {[key]: JSON.stringify(this.value)};
    if (this.unreadableText !== null) {
      batch[`${key}:unreadable`] = this.unreadableText;
    }
    await this.store.setMany(batch);
    this.unsavedUpdates.splice(0, updateCount);
    this.unreadableText = null;
  }
}
