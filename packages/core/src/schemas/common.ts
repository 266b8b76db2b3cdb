import { z } from 'zod';
import { cleanText, LIMITS, textProblem, type TextRule } from '../contract';

export const id = z.guid('That is not a valid id.');
export const idParams = z.object({ id });
export const timestamp = z.iso.datetime({ offset: true });
export const calendarDate = z.iso.date('Use a date like 2027-01-31.');

/** A string that is checked and cleaned by functions that the phone's forms share. */
export function checkedString(
  label: string,
  problemOf: (typed: string) => string | null,
  clean: (typed: string) => string,
): z.ZodString {
  return z
    .string(`${label} must be text.`)
    .check(({ value, issues }) => {
      const message = problemOf(value);
      if (message) issues.push({ code: 'custom', message, input: value });
    })
    .overwrite(clean);
}

export function text(rule: TextRule): z.ZodString {
  return checkedString(
    rule.label,
    (typed) => textProblem(rule, typed),
    (typed) => cleanText(rule, typed),
  ).meta({ minLength: rule.min, maxLength: rule.max });
}

/** A list of choices with repeats removed. */
export function choices<const Value extends string>(values: readonly Value[]) {
  return z
    .array(z.enum(values))
    .max(LIMITS.pageSize)
    .overwrite((chosen) => [...new Set(chosen)]);
}

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(50),
  cursor: z.string().max(200).optional(),
});

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export const apiError = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type ApiErrorBody = z.infer<typeof apiError>;
export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
