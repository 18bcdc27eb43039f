import { type ReactNode, useId } from 'react';

interface CardProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Card({ title, accessory, children }: CardProps): ReactNode {
  const titleId = useId();
  return (
    <section className="card" aria-labelledby={titleId}>
      <div className="card-header">
        <h2 id={titleId}>{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}
