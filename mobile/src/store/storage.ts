export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Value);
}
