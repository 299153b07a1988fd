import { getCountFromServer, getDocsFromServer, limit, query, startAfter, where, type Query } from 'firebase/firestore';
import type { z } from 'zod';
import { PAGE_SIZE } from '../domain/limits';
import { keyForTerm, matchesTerms } from '../domain/search';
import { parse } from './feed';

const MAX_PAGES = 20;
/** Counting stops here, which keeps its cost at one read. */
const MAX_COUNTED = 1000;

/** Firestore filters on one key at a time, so the search starts from the term that the fewest documents have. */
async function narrowest(candidates: Query[]): Promise<Query | undefined> {
  if (candidates.length < 2) return candidates[0];
  const counts = await Promise.all(
    candidates.map(async (candidate) => (await getCountFromServer(query(candidate, limit(MAX_COUNTED)))).data().count),
  );
  return candidates[counts.indexOf(Math.min(...counts))];
}

/** About a page of documents that match every term. */
export async function searchRows<T>(base: Query, schema: z.ZodType<T>, terms: string[], textsOf: (row: T) => string[]) {
  const source = await narrowest(
    terms.slice(0, 4).map((term) => query(base, where('searchKeys', 'array-contains', keyForTerm(term)))),
  );
  const found: T[] = [];
  let next = source;
  for (let page = 0; source && next && page < MAX_PAGES && found.length < PAGE_SIZE; page++) {
    const { docs } = await getDocsFromServer(query(next, limit(PAGE_SIZE)));
    found.push(...docs.map((doc) => parse(schema, doc)).filter((row) => matchesTerms(textsOf(row), terms)));
    next = docs.length === PAGE_SIZE ? query(source, startAfter(docs.at(-1))) : undefined;
  }
  return found;
}
