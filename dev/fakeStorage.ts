/** Where a fake keeps its state. The preview passes `localStorage`, which flow tests read and write. */
export type FakeStorage = Pick<Storage, 'getItem' | 'setItem'>;

export function createMemoryStorage(): FakeStorage {
  const values = new Map<string, string>();
  return { getItem: (key) => values.get(key) ?? null, setItem: (key, value) => void values.set(key, value) };
}

export function createStoredState<State extends object>(storage: FakeStorage, key: string, defaults: State) {
  const getState = (): State => ({ ...defaults, ...JSON.parse(storage.getItem(key) ?? '{}') });
  const setState = (changes: Partial<State>) =>
    storage.setItem(key, JSON.stringify({ ...getState(), ...changes }));
  return { getState, setState };
}
