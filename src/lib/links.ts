// Closing punctuation belongs to the sentence, not to the address. A bracket counts only with its pair.
const WEB_ADDRESS = /\b((?:https?:\/\/|www\.)(?:[^\s<>"()]|\([^\s()]*\))*(?:[^\s<>"().,;:!?'\]]|\([^\s()]*\)))/i;

/** Splits text into plain and linked parts. Only web addresses link, so a customer cannot plant any other scheme. */
export function splitLinks(text: string): { text: string; url?: string }[] {
  return text.split(WEB_ADDRESS).flatMap((part, index) => {
    if (index % 2 === 1) return [{ text: part, url: /^www\./i.test(part) ? `https://${part}` : part }];
    return part ? [{ text: part }] : [];
  });
}
