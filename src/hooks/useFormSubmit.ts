import {useMutation} from '@tanstack/react-query';
import type {FieldValues, Path, UseFormReturn} from 'react-hook-form';

import {toApiError} from '@/api/ApiError';

/**
 * Validates `form` and saves it. A refusal that names a field appears beside that field; any other
 * failure is returned as `error`, for an ErrorBanner.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
) {
  const mutation = useMutation({
    mutationFn: async (values: Values) => {
      try {
        await save(values);
      } catch (error) {
        const {field, message} = toApiError(error);
        if (field === undefined || !(field in values)) {
          throw error;
        }
        form.setError(field as Path<Values>, {message}, {shouldFocus: true});
      }
    },
  });
  return {
    submit: () => {
      if (!mutation.isPending) {
        void form.handleSubmit(values => mutation.mutate(values))();
      }
    },
    isSubmitting: mutation.isPending,
    error: mutation.error,
  };
}
