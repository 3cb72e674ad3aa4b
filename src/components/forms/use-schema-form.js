import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

/**
 * A form that validates a field against the zod `schema` on blur, and from then on each change.
 * `formOptions` override those of `useForm`.
 */
export function useSchemaForm(schema, defaultValues, formOptions) {
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues,
    mode: 'onTouched',
    ...formOptions,
  });
}
