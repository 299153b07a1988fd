// These look back over everything that the other tests did, so they come last.
import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { HOST, PORTS, PROJECT } from '../../dev/addresses';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';

/** The emulator also lists queries made only of equalities, which need no index. No query sorts by these fields. */
const ONLY_COMPARED = 'workspaceId active assigneeId contactId handleKey handleKeys number state takenBy'.split(' ');

/** The order of the fields before the last makes no difference. */
function describeIndex({ collectionGroup, queryScope, fields }) {
  const parts = fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return [collectionGroup, queryScope, ...parts.slice(0, -1).sort(), parts.at(-1)].join(', ');
}

test('firestore.indexes.json covers every query that was run', async () => {
  const database = `projects/${PROJECT}/databases/(default)`;
  const usage = await fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT}:indexUsage?database=${database}`,
  );
  const needed = (await usage.json()).reports
    .map(({ index }) => ({ ...index, collectionGroup: index.name.split('/')[5], fields: index.fields.slice(0, -1) }))
    .filter(({ fields }) => !fields.every(({ fieldPath }) => ONLY_COMPARED.includes(fieldPath)))
    .map(describeIndex);

  const singleField = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: kinds }) =>
    kinds.map(({ queryScope, order }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, order }] })),
  );
  const declared = [...indexes, ...singleField].map(describeIndex);
  expect(needed).not.toEqual([]);
  expect(needed.filter((index) => !declared.includes(index))).toEqual([]);
});

test('the functions logged no message text, phone number or secret', () => {
  const log = readFileSync('build/logs/firebase.log', 'utf8');
  expect(log).toContain('Beginning execution');
  expect(log.match(/.*(Lena|Hello|\+1\d{7}|whsec_|development-(sip|pbx)).*/g)).toBeNull();
});
