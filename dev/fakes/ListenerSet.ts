import type {Unsubscribe} from '@/services/deviceServices';

export class ListenerSet<Value> {
  private readonly listeners = new Set<{notify: (value: Value) => void}>();

  get size(): number {
    return this.listeners.size;
  }

  add(notify: (value: Value) => void): Unsubscribe {
    const listener = {notify};
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    [...this.listeners].forEach(({notify}) => notify(value));
  }
}
