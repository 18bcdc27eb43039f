import { CircleCheck } from 'lucide-react';
import { type ReactNode, useEffect, useState } from 'react';
import { Outlet } from 'react-router';
import type { Schemas } from '../api/types';
import type { ShowToast } from '../hooks/use-toast';
import { Sidebar } from './Sidebar';

const TOAST_DURATION_MS = 5000;

export function Layout({ agent }: { agent: Schemas['Agent'] }): ReactNode {
  const [toast, setToast] = useState<{ message: string }>();
  const showToast: ShowToast = (message) => setToast({ message });

  useEffect(() => {
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <div className="layout">
      <Sidebar agent={agent} />
      <main>
        <Outlet context={showToast} />
        <div role="status">
          {toast && (
            <p className="toast">
              <CircleCheck />
              {toast.message}
            </p>
          )}
        </div>
      </main>
    </div>
  );
}
