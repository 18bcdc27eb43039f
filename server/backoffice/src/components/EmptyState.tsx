import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './Badge';
import { Tile } from './Tile';

interface EmptyStateProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <div className="card empty-state" role={tone === 'danger' ? 'alert' : undefined}>
      <Tile icon={icon} tone={tone} />
      <h2>{title}</h2>
      <p className="secondary-text">{message}</p>
      {children}
    </div>
  );
}
