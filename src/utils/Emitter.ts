export type Unsubscribe = () => void;

export interface Subscribable<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export class Emitter<Event> implements Subscribable<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(event: Event): void {
    this.listeners.forEach(listener => listener(event));
  }
}
