/** Sends and receives links that open the app. */
export interface AppLinks {
  /** Opens the share sheet. Resolves to false if the user dismissed it, which only iOS reports. */
  shareMessage(message: string): Promise<boolean>;
  /** Calls `listener` for each opened URL, including one that started the app. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
