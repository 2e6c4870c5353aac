import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ComponentProps } from 'react';
import type { GenericSchema } from 'valibot';

import surfaces from '../ui/surfaces.module.css';
import { describeError } from './describeError';

interface ApiFormOptions<Input, Output> {
  schema: GenericSchema<Input, Output>;
  defaultValues: DefaultValues<Input>;
  submitValues: (values: Output) => Promise<unknown>;
}

interface ApiForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  formProps: ComponentProps<'form'>;
}

/** A form that `schema` validates. A refusal goes beside the field that it names, or else to `errors.root`. */
export function useApiForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  submitValues,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : null;
      const name = field !== null && field in defaultValues ? (field as Path<Input>) : 'root';
      form.setError(name, { message: describeError(error) }, { shouldFocus: true });
    }
  });

  return {
    ...form,
    formProps: { className: surfaces.form, noValidate: true, onSubmit: (event) => void handleSubmit(event) },
  };
}
