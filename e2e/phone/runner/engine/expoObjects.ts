type Listener = (...args: unknown[]) => void;

/** The base of Expo's modules and shared objects, which expo-modules-core defines in C++. */
export class ExpoEmitter {
  private readonly listenersByEvent = new Map<string, Set<Listener>>();

  addListener(event: string, listener: Listener): { remove(): void } {
    const listeners = this.listenersByEvent.get(event) ?? new Set();
    this.listenersByEvent.set(event, listeners.add(listener));
    return { remove: () => this.removeListener(event, listener) };
  }

  removeListener(event: string, listener: Listener): void {
    this.listenersByEvent.get(event)?.delete(listener);
  }

  removeAllListeners(event: string): void {
    this.listenersByEvent.delete(event);
  }

  listenerCount(event: string): number {
    return this.listenersByEvent.get(event)?.size ?? 0;
  }

  emit(event: string, ...args: unknown[]): void {
    for (const listener of [...(this.listenersByEvent.get(event) ?? [])]) listener(...args);
  }
}
