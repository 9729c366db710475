/** WebAuthn options or a credential, in the JSON form that the server exchanges. */
export type WebAuthnJson = Record<string, unknown>;

/** The system's passkey prompts. Each resolves to null if the user cancels it. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}
