import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

export const FUNCTIONS_REGION = 'us-central1';

export const workspaceCode = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9][a-z0-9-]{1,39}$/, 'A workspace code is 2 to 40 letters, digits or hyphens');

export const countryCode = z.custom<CountryCode>(
  (value) => typeof value === 'string' && isSupportedCountry(value),
  'A country is a two-letter code such as US or DE',
);

export const workspaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  sipDomain: z.string(),
  defaultCountry: countryCode,
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const templateSchema = z.object({
  name: z.string().regex(/^[a-z0-9_]{1,512}$/, 'A template name is lower-case letters, digits and underscores'),
  language: z.string().regex(/^[a-z]{2,3}(_[A-Z]{2,3})?$/, 'A language looks like en or pt_BR'),
  /** With `{{1}}`, `{{2}}` and so on where the agent fills something in. */
  text: z.string().trim().min(1).max(1024),
});
export type Template = z.infer<typeof templateSchema>;

const memberSchema = z.object({
  displayName: z.string(),
  extension: z.string(),
  isSupervisor: z.boolean(),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const teamSchema = z.object({
  replyTargetMinutes: z.number().default(15),
  templates: z.array(templateSchema).default([]),
  /** The roster, so that a phone can name colleagues without listening to their heartbeats. */
  members: z.record(z.string(), memberSchema).default({}),
});
export type Team = z.infer<typeof teamSchema>;

export function memberName(team: Team, agentId: string | null): string {
  return team.members[agentId ?? '']?.displayName ?? 'a colleague';
}

export const memberAt = (team: Team, number: string) =>
  activeMembers(team).find(({ extension }) => extension === number);

export function activeMembers(team: Team): (Member & { id: string })[] {
  return Object.entries(team.members).flatMap(([id, member]) => (member.active ? [{ ...member, id }] : []));
}
