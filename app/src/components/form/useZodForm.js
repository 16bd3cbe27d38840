import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useExclusiveRunner } from '../controls/useExclusiveRunner.js';
import { encodeIssue } from './fieldErrors.js';

/**
 * react-hook-form's `useForm`, validated by the zod `schema` that the service also applies. A submit
 * is ignored while another is running, whether it comes from a button or a key.
 */
export function useZodForm(schema, formOptions) {
  const form = useForm({ resolver: zodResolver(schema, { error: encodeIssue }), ...formOptions });
  const { subscribe, trigger, formState } = form;
  const { isSubmitted } = formState;

  // react-hook-form revalidates only the edited field, but an edit can fix another field's error.
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && trigger(),
    });
  }, [isSubmitted, subscribe, trigger]);

  const runExclusively = useExclusiveRunner();
  const handleSubmit = onValid => event => runExclusively(() => form.handleSubmit(onValid)(event));
  return { ...form, handleSubmit };
}
