import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useSession } from '../contexts/AuthContext';
import { getAccountStorageKey } from '../services/accountStorage';
import { readJson, writeJson } from '../services/jsonStorage';
import type { ZodForm } from './useZodForm';

export interface FormDraft {
  isLoaded: boolean;
  wasRestored: boolean;
  /** Removes the stored draft. A later edit starts a new one. */
  clear: () => void;
}

/** Stores the form's values at each edit and restores them on mount. A null name disables it. */
export function useFormDraft<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  name: string | null,
): FormDraft {
  const userId = useSession().user.id;
  const storageKey = name && getAccountStorageKey(userId, `draft.${name}`);
  const [status, setStatus] = useState<'loading' | 'empty' | 'restored'>('loading');
  const wasEdited = useRef(false);
  const { getValues, reset, watch } = form;

  useEffect(() => {
    if (!storageKey) {
      return undefined;
    }
    void readJson<Partial<Input>>(storageKey).then((draft) => {
      if (draft && !wasEdited.current) {
        // The defaults stay, so that the restored form counts as dirty.
        reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
        setStatus('restored');
      } else {
        setStatus('empty');
      }
    });
    const subscription = watch((values, { name: fieldName }) => {
      // A reset names no field, and is not an edit.
      if (fieldName !== undefined) {
        wasEdited.current = true;
        void writeJson(storageKey, values);
      }
    });
    return () => subscription.unsubscribe();
  }, [storageKey, getValues, reset, watch]);

  const clear = useCallback((): void => {
    if (storageKey) {
      void AsyncStorage.removeItem(storageKey);
    }
  }, [storageKey]);

  return {
    isLoaded: !storageKey || status !== 'loading',
    wasRestored: status === 'restored',
    clear,
  };
}
