export type Passkeys = Record<string, never>;
