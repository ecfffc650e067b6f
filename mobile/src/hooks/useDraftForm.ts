import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useDraft } from './useDraft';

interface DraftForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  /** Restores `emptyValues` and deletes the draft. */
  clearForm: () => void;
}

/** A react-hook-form form whose unsaved values survive closing its sheet and a restart. */
export function useDraftForm<Values extends FieldValues, Output>(
  draftKey: string,
  emptyValues: Values,
  resolver: Resolver<Values, unknown, Output>,
): DraftForm<Values, Output> {
  const [draft, setDraft] = useDraft<Values>(draftKey);
  const form = useForm({ resolver, defaultValues: (draft ?? emptyValues) as DefaultValues<Values> });
  const { subscribe, reset } = form;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => setDraft({ ...values }) }),
    [subscribe, setDraft],
  );

  function clearForm(): void {
    reset(emptyValues);
    setDraft(undefined);
  }

  return { ...form, clearForm };
}
