import type { IconShape } from './icon';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconShape;
}

/** The props of every control that picks one of several. */
export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: NoInfer<T>) => unknown;
}
