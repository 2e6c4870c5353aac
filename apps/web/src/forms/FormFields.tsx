/** Fields that take their value and error from the enclosing ApiForm. */
import type { ComponentProps, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { SwitchField } from '../ui/SwitchField';
import { TextField } from '../ui/TextField';

export function FormTextField({
  name,
  ...props
}: ComponentProps<typeof TextField> & { name: string }): ReactNode {
  const { register, getFieldState, formState } = useFormContext();
  return <TextField {...props} {...register(name)} error={getFieldState(name, formState).error?.message} />;
}

export function FormSwitchField({
  name,
  ...props
}: ComponentProps<typeof SwitchField> & { name: string }): ReactNode {
  const { register } = useFormContext();
  return <SwitchField {...props} {...register(name)} />;
}
