export interface NetworkMonitor {
  /** Returns null until the platform has reported. */
  getIsOnline: () => boolean | null;
  /** Returns a function that removes `listener`. */
  subscribe: (listener: () => void) => () => void;
}
