import { useSyncExternalStore } from "react";

export interface Observable<Value> {
    get(): Value;
    set(value: Value): void;
    subscribe(listener: () => void): () => void;
}

/** A value that lives outside React and that components can follow. */
export function observable<Value>(initial: Value): Observable<Value> {
    let current = initial;
    const listeners = new Set<() => void>();
    return {
        get: () => current,
        set(value) {
            if (Object.is(value, current)) return;
            current = value;
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}

export function useObserved<Value>(source: Observable<Value>): Value {
    return useSyncExternalStore(source.subscribe, source.get);
}
