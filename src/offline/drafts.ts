import AsyncStorage from '@react-native-async-storage/async-storage';

const getKeyPrefix = (accountId: string) => `draft:${accountId}:`;

export async function loadDraft(accountId: string, draftKey: string): Promise<string> {
  return (await AsyncStorage.getItem(getKeyPrefix(accountId) + draftKey)) ?? '';
}

export function saveDraft(accountId: string, draftKey: string, text: string): Promise<void> {
  const key = getKeyPrefix(accountId) + draftKey;
  return text ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
}

export async function removeDrafts(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(accountId))));
}
