import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { encodeIssue } from './fieldErrors.js';

/** react-hook-form's `useForm`, validated by the zod `schema` that the service also applies. */
export function useZodForm(schema, formOptions) {
  return useForm({ resolver: zodResolver(schema, { error: encodeIssue }), ...formOptions });
}
