import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Tone } from '../../theme/tones';

export interface ResultStyle {
  icon: LucideIcon;
  tone: Tone;
}

/** The outcome of a payment or purchase, which a screen reader speaks when it appears. */
export function ResultCard(props: ResultStyle & { title: string; message: string }): ReactElement {
  useAnnouncement(`${props.title}. ${props.message}`);
  return <EmptyState {...props} />;
}
