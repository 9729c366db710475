export type Notifier = Record<string, never>;
