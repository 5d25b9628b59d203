export interface Clock {
  getTimeMs(): number;
  /** IANA name of the device's time zone. */
  getTimeZone(): string;
  /**
   * Calls `listener` at each minute boundary while the app is in the foreground, and on each
   * return to the foreground. Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
