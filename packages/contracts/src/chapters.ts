/** `state` is the caller's membership state. */
export type ChapterSummary = { id: string; name: string; description: string; state: 'invited' | 'active' };
