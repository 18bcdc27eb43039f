import type { ColorToken } from './colors';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

interface ToneStyle {
  color: ColorToken;
  tintClassName: string;
  stripClassName: string;
}

export const toneStyles: Record<Tone, ToneStyle> = {
  primary: { color: 'accent', tintClassName: 'bg-primaryTint', stripClassName: 'bg-primary' },
  success: { color: 'success', tintClassName: 'bg-successTint', stripClassName: 'bg-savings' },
  warning: { color: 'warning', tintClassName: 'bg-warningTint', stripClassName: 'bg-star' },
  danger: { color: 'danger', tintClassName: 'bg-dangerTint', stripClassName: 'bg-badge' },
  neutral: { color: 'secondary', tintClassName: 'bg-background', stripClassName: 'bg-inputBorder' },
};
