import { z } from 'zod';
import { messageText } from './message';
import { fold } from './search';

export const quickReplyForm = z.object({
  shortcut: z
    .string()
    .trim()
    .toLowerCase()
    .transform((shortcut) => shortcut.replace(/^\//, ''))
    .pipe(z.string().regex(/^[^\s/]{1,30}$/, 'A shortcut is one word of up to 30 characters')),
  text: messageText,
});

export const quickReplySchema = z.object({
  id: z.string(),
  authorId: z.string(),
  shortcut: z.string(),
  text: z.string(),
});
export type QuickReply = z.infer<typeof quickReplySchema>;

export const isSlashCommand = (draft: string) => /^\/\S*$/.test(draft);

export function repliesFor(command: string, replies: QuickReply[]): QuickReply[] {
  const typed = fold(command.slice(1));
  return replies.filter(({ shortcut }) => fold(shortcut).includes(typed));
}

/** Fills `{name}` with the first name. A customer known only by a number or an address is greeted without one. */
export function personalise(text: string, contactName: string | null): string {
  const firstName = contactName?.match(/^\p{L}[\p{L}\p{M}'’-]*(?=\s|$)/u)?.[0];
  return text.replace(/(,? ?)\{name\}/gi, (_, lead: string) => (firstName ? lead + firstName : ''));
}
