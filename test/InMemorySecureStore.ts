import type { SecureStore } from '../src/types/dependencies';

export class InMemorySecureStore implements SecureStore {
  constructor(private token: string | null = null) {}

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
