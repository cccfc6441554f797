import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
> = Omit<
  TextFieldProps,
  'error' | 'onBlur' | 'onChangeText' | 'ref' | 'value'
> & {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
  /** Rewrites the text on each change, for example to insert separators. */
  formatText?: (text: string) => string;
};

/** A `TextField` bound to react-hook-form. Move the focus to it with the form's `setFocus`. */
export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>({
  control,
  name,
  rules,
  formatText,
  ...textFieldProps
}: FormTextFieldProps<Values, Name>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={text => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
    />
  );
}
