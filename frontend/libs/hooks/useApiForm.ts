import { describeIssue } from '@dodam/domain/schemas/issues';
import { toNestErrors } from '@hookform/resolvers';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { errorSentence, isRefusal } from '@/libs/api/errors';
import { currentLanguage } from '@/libs/stores/settings';

const resolverFor =
  <Values extends FieldValues>(
    schema: z.ZodType<unknown, Values>,
    tidy?: (typed: Values) => Values,
  ): Resolver<Values> =>
  (typed, _context, options) => {
    const values = tidy?.(typed) ?? typed;
    const issues = schema.safeParse(values, { reportInput: true }).error?.issues;
    // The values stay as typed, which is the wire's form. The server cleans them with the same schema.
    if (!issues) return { values, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of issues) {
      errors[issue.path.join('.') || 'form'] ??= {
        type: issue.code,
        message: describeIssue(issue)[currentLanguage()],
      };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };

/** A form checked by one of the domain's schemas. Pass `form.control` to the `Form…` fields. */
export function useApiForm<Values extends FieldValues>(
  schema: z.ZodType<unknown, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  /** Turns what was typed into what is checked and sent. */
  tidy?: NoInfer<(typed: Values) => Values>,
) {
  const form = useForm<Values>({ resolver: resolverFor(schema, tidy), defaultValues });

  function showFailure(error: unknown) {
    const placed = (isRefusal(error) ? (error.problem?.errors ?? []) : []).filter(
      ({ field }) => field !== undefined && form.control._names.mount.has(field),
    );
    for (const { field, detail } of placed) form.setError(field as Path<Values>, { message: detail });
    if (placed.length === 0) form.setError('root', { message: errorSentence(error) });
  }

  /** A button's `onPress`. A refusal from `save` shows beside its field, or else in `FormError`. */
  const submit = (save: (values: Values) => unknown) => () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        showFailure(error);
      }
    })();

  return { ...form, submit };
}
