export class InMemoryStorage {
  entries = new Map();
  /** Every attempted write as `{ key, text }`, failed ones included. */
  writes = [];
  failingWriteCount = 0;
  isReadFailing = false;

  async getItem(key) {
    if (this.isReadFailing) {
      throw new Error(`Simulated read failure for key ${key}`);
    }
    return this.entries.get(key) ?? null;
  }

  async setItem(key, text) {
    this.writes.push({ key, text });
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error(`Simulated write failure for key ${key}`);
    }
    this.entries.set(key, text);
  }

  readJson(key) {
    return JSON.parse(this.entries.get(key) ?? 'null');
  }
}
