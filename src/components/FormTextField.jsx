import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/**
 * A `TextField` bound to the react-hook-form field `name`.
 *
 * @param {object} props
 * @param {(text: string) => string} [props.format] Rewrites the text as it is typed.
 */
export function FormTextField({ control, name, format, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(format ? format(text) : text)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
