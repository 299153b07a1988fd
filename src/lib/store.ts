export type Stop = () => void;
export type Listen<T> = (listener: (value: T) => void) => Stop;

export function createEmitter<T = void>() {
  const listeners = new Set<(value: T) => void>();
  const listen: Listen<T> = (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return { listen, emit: (value: T) => [...listeners].forEach((listener) => listener(value)) };
}

/** A value that lives outside React, so that it works before any screen mounts. */
export type Observable<T> = { get(): T; listen: Listen<T> };
export type Store<T> = Observable<T> & { set(value: T): void };

export function createStore<T>(initial: T): Store<T> {
  const changed = createEmitter();
  let current = initial;
  return {
    get: () => current,
    // Read at delivery: an earlier listener may have set a newer value.
    listen: (listener) => changed.listen(() => listener(current)),
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      changed.emit();
    },
  };
}

export const stopAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop());

/** Resolves to true once the value passes the test, or to false when the time is up. */
export function when<T>(source: Observable<T>, test: (value: T) => boolean, timeout: number): Promise<boolean> {
  if (test(source.get())) return Promise.resolve(true);
  return new Promise((resolve) => {
    const finish = (passed: boolean) => {
      clearTimeout(timer);
      stop();
      resolve(passed);
    };
    const timer = setTimeout(() => finish(false), timeout);
    const stop = source.listen((value) => test(value) && finish(true));
  });
}
