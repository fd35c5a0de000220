import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiProblem } from '../api/apiProblem';

export interface QueueEntry<Payload> {
  /** Increases in the order of `enqueue` calls. */
  id: number;
  payload: Payload;
  createdAt: string;
  failureCount: number;
  /** Non-null once the entry is dead-lettered. */
  problem: ApiProblem | null;
}

/** Stores each entry under its own key, so that a write never depends on the other entries. */
export function createQueueStorage<Payload>(queueName: string, accountId: string) {
  const keyPrefix = `queue:${queueName}:${accountId}:`;
  const listKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  return {
    async loadEntries(): Promise<QueueEntry<Payload>[]> {
      const pairs = await AsyncStorage.multiGet(await listKeys());
      return pairs
        .flatMap(([, json]): QueueEntry<Payload>[] => (json ? [JSON.parse(json)] : []))
        .sort((first, second) => first.id - second.id);
    },
    saveEntry: (entry: QueueEntry<Payload>) =>
      AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry)),
    removeEntry: (entryId: number) => AsyncStorage.removeItem(keyPrefix + entryId),
  };
}
