import { textProblem, type TextRule } from '@veteran-fitness/core/contract';
import type { Validator } from 'react-admin';

/** Checks a field with the function that the server uses. */
export function checked(problemOf: (typed: string) => string | null): Validator {
  return (typed: string | null | undefined) => problemOf(typed ?? '') ?? undefined;
}

export function checkedText(rule: TextRule): Validator {
  return checked((typed) => textProblem(rule, typed));
}

export function wholeSeconds(min: number, max: number): Validator {
  return (seconds: number) =>
    Number.isInteger(seconds) && seconds >= min && seconds <= max
      ? undefined
      : `Enter a whole number from ${min} to ${max}.`;
}

export function chosen(message: string): Validator {
  return (value: unknown) => (value ? undefined : message);
}
