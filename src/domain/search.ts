import { parseDigits } from 'libphonenumber-js';
import { clip } from './fields';

// Firestore has no text search, so each document lists the keys that should find it.
const MAX_PREFIX = 10;
const DIGIT_RUNS = [7, 5, 3];
const MAX_KEYS = 300;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Lower case, without accents or apostrophes. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f'’]/g, '')
    .replace(/[ßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const wordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{M}]+|\d+|\p{N}/gu) ?? [];
const isDigitRun = (word: string) => /^\d{3,}$/.test(word);

/** The words to look for. A number in any formatting is one word, without its trunk or exit zeros. */
export function searchTerms(query: string): string[] {
  const digits = /\p{L}/u.test(query) ? '' : parseDigits(query.replace('(0)', ''));
  if (!digits) return wordsOf(query);
  return [digits.replace(/^0+(?=\d{3})/, '')];
}

export function matchesTerms(texts: string[], terms: string[]): boolean {
  const words = texts.flatMap(wordsOf);
  return terms.every((term) => words.some((word) => (isDigitRun(term) ? word.includes(term) : word.startsWith(term))));
}

export function searchKeys(texts: string[]): string[] {
  const keys = new Set<string>();
  for (const word of texts.flatMap(wordsOf)) {
    const numeric = isDigitRun(word);
    for (let end = 1; end <= Math.min(word.length, numeric ? 2 : MAX_PREFIX); end++) keys.add(clip(word, end));
    for (const run of numeric ? DIGIT_RUNS : []) {
      for (let start = 0; start + run <= word.length; start++) keys.add(word.slice(start, start + run));
    }
  }
  return [...keys].slice(0, MAX_KEYS);
}

/** The key that every document matching this term has. */
export function keyForTerm(term: string): string {
  const run = isDigitRun(term) && DIGIT_RUNS.find((length) => length <= term.length);
  return run ? term.slice(-run) : clip(term, MAX_PREFIX);
}
