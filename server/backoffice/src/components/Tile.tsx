import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './Badge';

export function Tile({
  icon: Icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactNode {
  return (
    <span className={`tile tone-${tone}`}>
      <Icon />
    </span>
  );
}
