import type { ReactNode } from 'react';
import { Link, type To } from 'react-router';

interface RowLinkProps {
  to: To;
  leading: ReactNode;
  title: string;
  subtitle?: string;
}

/** Its click area covers the table row. */
export function RowLink({ to, leading, title, subtitle }: RowLinkProps): ReactNode {
  return (
    <Link className="identity row-link" to={to}>
      {leading}
      <span>
        <strong>{title}</strong>
        {subtitle && <small>{subtitle}</small>}
      </span>
    </Link>
  );
}
