import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { LabelledField, type FieldProps } from './field';
import { TextBox, type TextBoxProps } from './text-box';

export interface FormTextProps<Typed extends FieldValues, Parsed>
  extends TextBoxProps, Pick<FieldProps, 'hint'> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
}

export function FormText<Typed extends FieldValues, Parsed>({
  control,
  name,
  hint,
  ...box
}: FormTextProps<Typed, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <LabelledField label={box.label} hint={hint} error={error?.message}>
      <TextBox ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} isWrong={!!error} {...box} />
    </LabelledField>
  );
}
