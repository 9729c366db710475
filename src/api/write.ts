import { z } from 'zod';

/** Writes are stored in this shape. A change needs a new version in write-storage.ts. */
export const writeSchema = z.object({
  method: z.enum(['POST', 'PUT', 'PATCH', 'DELETE']),
  url: z.string(),
  body: z.unknown().optional(),
  /** Names the change for the creator if the server rejects it. */
  label: z.string(),
  /** Queries to fetch again once the server has answered. */
  queryKeys: z.array(z.array(z.unknown()).readonly()),
  /** The URL of the object that the write belongs to. Its queued deletion drops the write. */
  parentUrl: z.string().optional(),
  /** The screen on which the creator typed the body. It reopens with a rejected body. */
  editorPath: z.string().optional(),
  /** Only a lost connection repeats the request, so a slow AI call cannot hold up the queue. */
  isSingleAttempt: z.boolean().optional(),
});

export const writeErrorSchema = z.object({
  status: z.number(),
  code: z.string(),
  message: z.string(),
});

/** An idempotent request that is kept until the server accepts it. */
export type Write = z.infer<typeof writeSchema>;
export type WriteError = z.infer<typeof writeErrorSchema>;

export function isSameRequest(first: Write, second: Write): boolean {
  const serialize = ({ method, url, body }: Write) => JSON.stringify([method, url, body]);
  return serialize(first) === serialize(second);
}

export function isDeletionOfParent({ method, url }: Write, child: Write): boolean {
  return method === 'DELETE' && url === child.parentUrl;
}

export function isCreationOfParent({ url, parentUrl = '' }: Write): boolean {
  return parentUrl.startsWith(`${url}/`);
}
