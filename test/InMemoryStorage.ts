import type { KeyValueStorage } from '../src/types/dependencies';

export class InMemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }
}
