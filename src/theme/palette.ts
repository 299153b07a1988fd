export const LIGHT = {
  page: '#f8fafc',
  surface: '#ffffff',
  inset: '#eef2f7',
  border: '#d8e3f3',
  divider: '#e8edf4',
  text: '#0f172a',
  secondary: '#526075',
  accent: '#1d55d8',
  accentTint: '#eaf2ff',
  success: '#047857',
  successTint: '#e7faf1',
  warning: '#a8480a',
  warningTint: '#fff4e0',
  danger: '#be123c',
  dangerTint: '#ffeef0',
  secondaryTint: '#eef2f7',
  // Filled shapes keep their colour in both modes, and carry `onFill`.
  accentFill: '#2563eb',
  successFill: '#04835c',
  dangerFill: '#d91a45',
  onFill: '#ffffff',
  scrim: '#0f172a',
};
export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ...LIGHT,
  page: '#0f172a',
  surface: '#1e293b',
  inset: '#2b394f',
  border: '#3a4a63',
  divider: '#2b394f',
  text: '#f1f5f9',
  secondary: '#a8b5c8',
  accent: '#8ab8ff',
  accentTint: '#1e3a5f',
  success: '#4ade9f',
  successTint: '#12402f',
  warning: '#fbbf60',
  warningTint: '#42290f',
  danger: '#ff9aa8',
  dangerTint: '#471c2c',
  secondaryTint: '#2b394f',
  scrim: '#000000',
};

export const IN_CALL: Palette = { ...DARK, page: '#0b1220' };

/** Each has a text colour of its name and a ground called `<name>Tint`. */
export const TONES = ['accent', 'success', 'warning', 'danger', 'secondary'] as const;
export type Tone = (typeof TONES)[number];

export const CHANNEL_COLOURS = {
  whatsapp: '#16a34a',
  webchat: '#6366f1',
  sms: '#0284c7',
  email: '#64748b',
  social: '#db2777',
};
