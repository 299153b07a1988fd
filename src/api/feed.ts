import { replaceEqualDeep } from '@tanstack/react-query';
import {
  endAt,
  getDocsFromServer,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  query,
  startAfter,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { z } from 'zod';
import { PAGE_SIZE } from '../domain/limits';
import type { Stop } from '../lib/store';

/** A live value. It emits only what the server has confirmed: offline, the SDK reports every query as empty. */
export type Feed<T> = (emit: (value: T) => void, fail: (error: unknown) => void) => { stop: Stop; more?(): void };
export type Page<T> = { rows: T[]; hasMore: boolean };

// Without metadata changes, a result that really is empty would never be confirmed.
const WITH_METADATA = { includeMetadataChanges: true };

export function parse<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T {
  return schema.parse({ ...snapshot.data({ serverTimestamps: 'previous' }), id: snapshot.id });
}

export function parseOrNull<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T | null {
  return snapshot.exists() ? parse(schema, snapshot) : null;
}

export async function readRows<T>(source: Query, schema: z.ZodType<T>, count: number): Promise<T[]> {
  const { docs } = await getDocsFromServer(query(source, limit(count)));
  return docs.map((snapshot) => parse(schema, snapshot));
}

export function documentFeed<T>(ref: DocumentReference, read: (snapshot: DocumentSnapshot) => T): Feed<T> {
  return (emit, fail) => ({
    stop: onSnapshot(ref, WITH_METADATA, (snapshot) => snapshot.metadata.fromCache || emit(read(snapshot)), fail),
  });
}

type Range = { from: QueryConstraint[]; docs?: DocumentSnapshot[]; stop?: Stop };

/**
 * A list that grows a page at a time and stays live throughout. Each page is pinned between two cursors once the
 * next one opens, so going further back costs the same however far the list has come.
 */
export function pagedFeed<T>(ordered: Query, schema: z.ZodType<T>, pageSize = PAGE_SIZE): Feed<Page<T>> {
  return (emit, fail) => {
    const ranges: Range[] = [];
    const changedIds = new Set<string>();
    let rows = new Map<string, T>();
    let isDirty = false;

    function listen(range: Range, until: QueryConstraint) {
      range.stop?.();
      range.stop = onSnapshot(
        query(ordered, ...range.from, until),
        WITH_METADATA,
        (snapshot) => {
          snapshot.docChanges().forEach(({ doc }) => changedIds.add(doc.id));
          if (snapshot.metadata.fromCache) return;
          range.docs = snapshot.docs;
          isDirty = true;
        },
        fail,
      );
    }

    function addRange(from: QueryConstraint[]) {
      const range = { from };
      ranges.push(range);
      listen(range, limit(pageSize));
    }

    // An unchanged row keeps its identity, so that its component does not render again.
    function rowOf(doc: DocumentSnapshot): T {
      const known = rows.get(doc.id);
      return known && !changedIds.has(doc.id) ? known : replaceEqualDeep(known, parse(schema, doc));
    }

    // A row that moves between pages is reported by two listeners. This fires once both have spoken.
    const stopSync = onSnapshotsInSync(ordered.firestore, () => {
      if (!isDirty) return;
      isDirty = false;
      rows = new Map(ranges.flatMap(({ docs = [] }) => docs.map((doc) => [doc.id, rowOf(doc)] as const)));
      changedIds.clear();
      emit({ rows: [...rows.values()], hasMore: (ranges.at(-1)?.docs?.length ?? pageSize) === pageSize });
    });

    addRange([]);
    return {
      more() {
        const tail = ranges.at(-1);
        const last = tail?.docs?.[pageSize - 1];
        if (!tail || !last) return;
        listen(tail, endAt(last));
        addRange([startAfter(last)]);
      },
      stop() {
        stopSync();
        ranges.forEach((range) => range.stop?.());
      },
    };
  };
}
