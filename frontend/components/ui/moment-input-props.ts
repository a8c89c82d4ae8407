import type { Day } from '@buurtbaken/schemas/time';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
  isInvalid: boolean;
  min?: Day;
  max?: Day;
}
