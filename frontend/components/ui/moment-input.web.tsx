import type { ReactNode } from 'react';
import { cn } from '@/lib/cn';
import { INPUT_CLASSES } from './field-frame';
import type { MomentInputProps } from './moment-input-props';

export function MomentInput({
  mode,
  label,
  onChange,
  isInvalid,
  ...input
}: MomentInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      onChange={(event) => onChange(event.target.value)}
      className={cn(
        INPUT_CLASSES,
        'box-border w-0 flex-1 border-solid px-3',
        isInvalid && 'border-danger',
      )}
      {...input}
    />
  );
}
