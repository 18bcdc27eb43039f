import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

export interface TextFieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  ref: RefCallBack;
  error: string | undefined;
}

/** Returns the props that connect a text input to the form field `name`. */
export function useTextField<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  name: FieldPathByValue<Input, string>,
): TextFieldBinding {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name });
  return { value, onChangeText: onChange, onBlur, ref, error: fieldState.error?.message };
}
