import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Toast, type ToastTone } from '../components/Toast';
import { useRequiredContext } from './useRequiredContext';

type ShowToast = (message: string, tone?: ToastTone) => void;

interface VisibleToast {
  id: number;
  message: string;
  tone: ToastTone;
}

const durationMsByTone: Record<ToastTone, number> = { success: 3_500, info: 5_000, error: 6_000 };

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<VisibleToast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, tone }));
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), durationMsByTone[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          tone={toast.tone}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
