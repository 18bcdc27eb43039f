import { type ReactNode, useEffect, useRef } from 'react';
import { useLocation } from 'react-router';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, leading, trailing, children }: PageProps): ReactNode {
  const { pathname } = useLocation();
  const headingRef = useRef<HTMLHeadingElement>(null);

  // After a navigation, the keyboard and the screen reader continue from the new page's heading.
  useEffect(() => {
    window.scrollTo(0, 0);
    headingRef.current?.focus();
  }, [pathname]);

  return (
    <>
      <title>{`${title} · Timio`}</title>
      <header className="page-header">
        {leading}
        <div className="page-heading">
          <h1 ref={headingRef} tabIndex={-1}>
            {title}
          </h1>
          {subtitle && <p className="page-subtitle">{subtitle}</p>}
        </div>
        {trailing}
      </header>
      <div className="page-body">{children}</div>
    </>
  );
}
