/** Pairs of a tinted background and a text color with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: {backgroundClass: 'bg-surface-tint', color: 'muted'},
  brand: {backgroundClass: 'bg-brand-tint', color: 'brand'},
  danger: {backgroundClass: 'bg-danger-tint', color: 'danger'},
  warning: {backgroundClass: 'bg-warning-tint', color: 'warning'},
  blue: {backgroundClass: 'bg-blue-tint', color: 'blue'},
  purple: {backgroundClass: 'bg-purple-tint', color: 'purple'},
  purpleOutlined: {
    backgroundClass: 'border border-purple bg-surface',
    color: 'purple',
  },
  green: {backgroundClass: 'bg-green-tint', color: 'green'},
  slate: {backgroundClass: 'bg-slate-tint', color: 'slate'},
} as const;

export type Tone = keyof typeof TONES;
