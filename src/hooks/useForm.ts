import { useState } from 'react';
import type { z } from 'zod';

type TextKey<Values> = { [Key in keyof Values]: Values[Key] extends string ? Key : never }[keyof Values] & string;

/** Form state over a zod schema. Errors appear beside their fields from the first submit on. */
export function useForm<Values extends object, Output>(schema: z.ZodType<Output>, initial: Values) {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [wasSubmitted, setSubmitted] = useState(false);
  const values = { ...initial, ...edits };
  const result = schema.safeParse(values);

  const change = (changes: Partial<Values>) => setEdits((earlier) => ({ ...earlier, ...changes }));
  const errorAt = (path: string) =>
    wasSubmitted ? result.error?.issues.find((issue) => issue.path.join('.') === path)?.message : undefined;

  return {
    values,
    change,
    errorAt,
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),

    field: (name: TextKey<Values>) => ({
      value: values[name] as string,
      onChangeText: (text: string) => change({ [name]: text } as Partial<Values>),
      error: errorAt(name),
    }),

    submit(): Output | undefined {
      setSubmitted(true);
      return result.data;
    },
  };
}
