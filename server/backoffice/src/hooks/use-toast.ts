import { useOutletContext } from 'react-router';

export type ShowToast = (message: string) => void;

export function useToast(): ShowToast {
  return useOutletContext<ShowToast>();
}
