import { useSearchParams } from 'react-router';

interface FilterParams {
  getText(name: string): string | undefined;
  /** Ignores a value that is not one of `options`. */
  getOption<Option extends string>(name: string, options: readonly Option[]): Option | undefined;
  setValue(name: string, value: string): void;
}

/** Filters live in the URL, so that they survive a reload and follow the agent from case to case. */
export function useFilterParams(): FilterParams {
  const [params, setParams] = useSearchParams();
  return {
    getText: (name) => params.get(name) ?? undefined,
    getOption: (name, options) => options.find((option) => option === params.get(name)),
    setValue(name, value) {
      const nextParams = new URLSearchParams(params);
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
      setParams(nextParams, { replace: true });
    },
  };
}
