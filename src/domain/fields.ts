import { z } from 'zod';

/** Milliseconds since 1970, read from cached JSON or from either Firebase SDK's Timestamp. */
export const instant = z.preprocess(
  (value) => (value as { toMillis?: () => number } | null)?.toMillis?.() ?? value,
  z.number(),
);

/** Safe as one segment of a Firestore path. */
export const documentId = z.string().regex(/^(?!__)[\w+-]{1,128}$/, 'is not an id');

export const orNull = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);

/** Cuts text without splitting a surrogate pair, which Firestore could not store. */
export function clip(text: string, length: number): string {
  return text.length <= length ? text : text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

export const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
