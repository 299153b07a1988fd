import { collection, orderBy, query, where } from 'firebase/firestore';
import { alertSchema } from '../domain/alert';
import type { Remote } from './backend';
import { pagedFeed } from './feed';

/** Only notices are read from the outbox. The inbox listeners and the SIP socket already report the other kinds. */
export function noticesFeed({ db, agentId }: Remote) {
  const notices = query(
    collection(db, 'notifications'),
    where('recipientId', '==', agentId),
    where('kind', '==', 'notice'),
    orderBy('createdAt', 'desc'),
  );
  return pagedFeed(notices, alertSchema, 10);
}
