import { doc, orderBy, setDoc, where } from 'firebase/firestore';
import { callRecordSchema, type CallRecord } from '../domain/callRecord';
import type { Remote } from './backend';
import { pagedFeed } from './feed';
import { inWorkspace } from './scope';

export type CallsBy = 'agentId' | 'contactId' | 'number';

export const callsFeed = (remote: Remote, field: CallsBy, value: string) =>
  pagedFeed(
    inWorkspace(remote, 'callRecords', where(field, '==', value), orderBy('startedAt', 'desc')),
    callRecordSchema,
  );

export const saveCallRecord = ({ db }: Remote, { id, ...record }: CallRecord) =>
  setDoc(doc(db, 'callRecords', id), { ...record, startedAt: new Date(record.startedAt) });
