export interface NetworkMonitor {
  /** Whether the device reports a connection. The connection may still carry no traffic. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline()` changes. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
