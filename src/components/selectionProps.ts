import type { AccessibilityProps } from 'react-native';

export type SelectionRole = 'button' | 'radio' | 'checkbox';

/** Screen readers expect `selected` on a button, and `checked` on a radio or a checkbox. */
export function getSelectionProps(role: SelectionRole, isSelected: boolean): AccessibilityProps {
  return role === 'button'
    ? { role, 'aria-selected': isSelected }
    : { role, 'aria-checked': isSelected };
}
