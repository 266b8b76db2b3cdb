import type { ComponentPropsWithRef, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { classes, useColors } from '@/lib/theme';
import { useAnnouncement } from './Notice';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" tone="danger">
      {message}
    </Text>
  );
}

interface TextFieldProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string;
  /** For a message box, where the placeholder and the button beside it say the same. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View className="gap-1.5">
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={classes(
          'min-h-12 rounded-md border bg-card px-3 py-2.5 font-regular text-base text-ink',
          error ? 'border-danger' : 'border-edge',
          className,
        )}
        {...props}
      />
      <FieldError message={error} />
      {hint && (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A `TextField` that belongs to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
