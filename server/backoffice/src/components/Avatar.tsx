import { User } from 'lucide-react';
import type { ReactNode } from 'react';

function getInitials(name: string): string {
  const words = name.normalize('NFD').split(/\s+/).slice(0, 2);
  return words
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function Avatar({ name }: { name: string | null }): ReactNode {
  return (
    <span className="avatar" aria-hidden>
      {name ? getInitials(name) : <User />}
    </span>
  );
}
