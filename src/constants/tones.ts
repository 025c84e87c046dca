/** A color and its tint. Tailwind needs each class name written out. */
export const TONE_CLASSES = {
  muted: {text: 'text-muted', tint: 'bg-fill'},
  primary: {text: 'text-primary', tint: 'bg-primary-tint'},
  low: {text: 'text-low', tint: 'bg-low-tint'},
  moderate: {text: 'text-moderate', tint: 'bg-moderate-tint'},
  elevated: {text: 'text-elevated', tint: 'bg-elevated-tint'},
  danger: {text: 'text-danger', tint: 'bg-danger-tint'},
};

/** Each tone is also a ColorName. */
export type Tone = keyof typeof TONE_CLASSES;
