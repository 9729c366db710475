export interface CaptionPart {
  kind: 'text' | 'hashtag' | 'mention';
  text: string;
}

/** A hashtag or a mention. The lookbehind excludes email addresses. */
const TAG_PATTERN = /(#[\p{L}\p{N}_][\p{L}\p{M}\p{N}_]*|(?<![\p{L}\p{N}_])@\w(?:[\w.]*\w)?)/u;

/** Finds the same tags as the server, which enforces Instagram's limits on them. */
export function splitCaption(caption: string): CaptionPart[] {
  // `split` puts the captured tags at the odd indexes.
  return caption.split(TAG_PATTERN).map((text, index) => {
    if (index % 2 === 0) return { kind: 'text', text };
    return { kind: text.startsWith('#') ? 'hashtag' : 'mention', text };
  });
}

export function countTags(caption: string, kind: 'hashtag' | 'mention'): number {
  return splitCaption(caption).filter((part) => part.kind === kind).length;
}
