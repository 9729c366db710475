export type Uploader = Record<string, never>;
