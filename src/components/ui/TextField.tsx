import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'isInvalid' | 'trailing'> {
  unit?: string;
}

export function TextField({ label, error, hint, unit, ...inputProps }: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint}>
      <Input
        aria-label={label}
        isInvalid={error !== undefined}
        trailing={unit !== undefined && <Text color="muted">{unit}</Text>}
        {...inputProps}
      />
    </Field>
  );
}
