import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { workspaces } from '../../functions/src/database';
import { readPbx, readPlatform, validSecrets } from '../../functions/src/secrets';
import { readTeam, readWorkspace, teamRef } from '../../functions/src/workspace';
import { countryCode, templateSchema, workspaceCode, type Template } from '../../src/domain/workspace';

const TARGET_RULE = 'The reply target is a whole number of minutes from 1 to 10080';

const settings = z.object({
  name: z.string().trim().min(1, 'A workspace needs a name').max(200),
  country: z.string().trim().toUpperCase().pipe(countryCode),
  replyTarget: z.coerce.number(TARGET_RULE).int(TARGET_RULE).min(1, TARGET_RULE).max(10080, TARGET_RULE).optional(),
});
type Settings = z.input<typeof settings>;

/** Resolves to false when the workspace was there already, in which case nothing changes. */
export async function createWorkspace(code: string, input: Settings): Promise<boolean> {
  const ref = workspaces().doc(workspaceCode.parse(code));
  const { name, country, replyTarget } = settings.parse(input);
  if ((await ref.get()).exists) return false;
  await getFirestore()
    .batch()
    .create(ref, { name, defaultCountry: country, sipDomain: '' })
    .create(teamRef(ref.id), { replyTargetMinutes: replyTarget })
    .commit();
  return true;
}

export async function updateWorkspace(id: string, input: Partial<Settings>): Promise<void> {
  const { name, country, replyTarget } = settings.partial().parse(input);
  if (!name && !country && !replyTarget) throw new Error('Give at least one of --name, --country and --reply-target');
  await getFirestore()
    .batch()
    .set(workspaces().doc(id), { name, defaultCountry: country }, { merge: true })
    .set(teamRef(id), { replyTargetMinutes: replyTarget }, { merge: true })
    .commit();
}

/** Without a text, removes the template. */
export async function setTemplate(id: string, template: Omit<Template, 'text'> & { text?: string }): Promise<void> {
  const templates = (await readTeam(id)).templates.filter(
    ({ name, language }) => name !== template.name || language !== template.language,
  );
  if (template.text !== undefined) templates.push(templateSchema.parse(template));
  await teamRef(id).update({ templates });
}

export async function describeWorkspace(id: string): Promise<string> {
  const [workspace, team, platform, pbx] = await Promise.all([
    readWorkspace(id),
    readTeam(id),
    readPlatform(id),
    readPbx(id),
  ]);
  const facts = {
    Code: id,
    Name: workspace.name,
    Country: workspace.defaultCountry,
    'Reply target': `${team.replyTargetMinutes} minutes`,
    Templates: team.templates.map(({ name, language }) => `${name} (${language})`).join(', '),
    'Delivery URL': platform.deliveryUrl,
    'Valid secrets': validSecrets(platform, Date.now()).length,
    PBX: pbx.webSocketUrl && `${pbx.webSocketUrl} (${pbx.credentials})`,
    'SIP domain': workspace.sipDomain,
    'STUN and TURN': [...pbx.stunUrls, ...pbx.turnUrls].join(', '),
    'PBX token': pbx.tokenHash && 'set',
  };
  return Object.entries(facts)
    .map(([label, value]) => `${label.padEnd(15)}${value || 'none'}`)
    .join('\n');
}
