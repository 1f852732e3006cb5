export interface StorageChange {
  collection: string;
  key: string;
  /** Any JSON value. Undefined deletes the record. */
  value: unknown;
}

/** Durable JSON records, grouped in collections. Each account has its own instance. */
export interface RecordStorage {
  readRecord<Value>(collection: string, key: string): Promise<Value | undefined>;
  readCollection<Value>(collection: string): Promise<Map<string, Value>>;
  /** Applies all of the changes or none, in call order, and resolves once they are on disk. */
  writeRecords(changes: StorageChange[]): Promise<void>;
  deleteAllRecords(): Promise<void>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DeviceClock {
  /** Returns epoch milliseconds. */
  now(): number;
  getTimeZone(): string;
}

/** What the stores need from the platform. They import no native module, so they also run in Node. */
export interface Device {
  serverUrl: string;
  clock: DeviceClock;
  tokenStorage: TokenStorage;
  openStorage(namespace: string): RecordStorage;
  openWebSocket(url: string): WebSocket;
}
