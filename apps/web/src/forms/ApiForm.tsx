import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, type ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

import { describeError } from '../api/describeError';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import surfaces from '../ui/surfaces.module.css';

interface ApiFormProps<Input, Output> {
  schema: GenericSchema<Input, Output>;
  defaultValues: DefaultValues<Input>;
  submitLabel: string;
  submitValues: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** A refusal shows beside the field that it names, or else above the button. Only success empties the form. */
export function ApiForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  submitLabel,
  submitValues,
  children,
}: ApiFormProps<Input, Output>): ReactNode {
  const form = useForm<Input, unknown, Output>({ resolver: valibotResolver(schema), defaultValues });
  const { reset } = form;
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;

  useEffect(() => {
    if (isSubmitSuccessful) reset();
  }, [isSubmitSuccessful, reset]);

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await submitValues(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : null;
      const name = field !== null && field in defaultValues ? (field as Path<Input>) : 'root';
      form.setError(name, { message: describeError(error) }, { shouldFocus: true });
    }
  });

  return (
    <FormProvider {...form}>
      <form noValidate className={surfaces.form} onSubmit={(event) => void handleSubmit(event)}>
        {children}
        <ErrorText message={errors.root?.message} />
        <Button type="submit" variant="primary" isBusy={isSubmitting}>
          {submitLabel}
        </Button>
      </form>
    </FormProvider>
  );
}
