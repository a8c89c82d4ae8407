import { characterCount } from '@buurtbaken/schemas/text';
import { useId, type ComponentRef, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import { cn } from '@/lib/cn';
import { FieldFrame, INPUT_CLASSES, type FieldLabels } from './field-frame';
import { Text } from './text';

interface TextFieldProps extends FieldLabels, Omit<TextInputProps, 'maxLength' | 'className'> {
  /** Shows a counter. Longer text is refused by the schema, and never cut off. */
  limit?: number;
  inputClassName?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

function Counter({ value, limit }: { value: string; limit: number }): ReactNode {
  const count = characterCount(value.trim());
  return (
    <Text variant="meta" tone={count > limit ? 'danger' : 'muted'}>
      {count}/{limit}
    </Text>
  );
}

function TextField({
  label,
  hint,
  error,
  optional,
  limit,
  className,
  inputClassName,
  ...input
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const noteId = useId();
  return (
    <FieldFrame
      {...{ label, hint, error, optional, noteId, className }}
      aside={limit && input.value ? <Counter value={input.value} limit={limit} /> : null}
    >
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={cn(
          INPUT_CLASSES,
          input.multiline ? 'min-h-28' : 'leading-5',
          error && 'border-danger',
          inputClassName,
        )}
        {...input}
      />
    </FieldFrame>
  );
}

interface FieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** A text field of a `useSchemaForm`. */
export function Field<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
