export interface ExternalLinks {
  /** Opens the system's settings page of this app. */
  openSettings(): Promise<void>;
  /** Hands `url` to the app that owns it, such as Instagram or the store. */
  openUrl(url: string): Promise<void>;
  /** Shows `url` in an in-app browser. */
  openPage(url: string): Promise<void>;
  /** Returns the link that ended the session, or null if the user closed the browser. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}
