export interface CrashReporter {
  /** Reports an error that the app caught. Uncaught errors are reported without a call. */
  reportError(error: Error): void;
}
