import { getFirestore } from 'firebase-admin/firestore';

/** A phone has one agent. Whoever signed out offline left their token behind, and loses it to the newest holder. */
export async function keepNewestHolder(token: string): Promise<void> {
  const { docs } = await getFirestore().collectionGroup('pushTokens').where('token', '==', token).get();
  const [, ...earlier] = docs.sort((a, b) => b.updateTime.toMillis() - a.updateTime.toMillis());
  await Promise.all(earlier.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })));
}
