export type MediaSharing = Record<string, never>;
