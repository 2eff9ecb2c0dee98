export const colors = {
  primary: '#1C6CA9',
  primaryDark: '#0F4A73',
  primaryLight: '#ACD3F1',
  tint: '#E8F4FD',
  white: '#FFFFFF',
  surface: '#F8F9FA',
  border: '#DCDCDC',
  text: '#111827',
  muted: '#626873',
  danger: '#DC2626',
  sun: '#FCD34D',
  scrim: 'rgba(17, 24, 39, 0.5)',
} as const;

/** A status's text colour and the ground that it is legible on. */
export const tones = {
  green: { ink: '#2E7D32', ground: '#E8F5E8' },
  blue: { ink: '#1565C0', ground: '#E3F2FD' },
  amber: { ink: '#92400E', ground: '#FEF3C7' },
  red: { ink: '#C62828', ground: '#FFEBEE' },
  grey: { ink: '#4B5563', ground: '#F3F4F6' },
} as const;

export type Tone = keyof typeof tones;
