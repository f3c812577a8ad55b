export interface InputProps {
  source: string;
  label: string;
  helperText?: string;
}
