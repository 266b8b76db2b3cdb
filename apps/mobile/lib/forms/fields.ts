import { textProblem, type TextRule } from '@veteran-fitness/core/contract';
import { string, type StringSchema } from 'yup';

/** A form field that is checked by the same function that the server uses. */
export function checkedField(problemOf: (typed: string) => string | null): StringSchema<string> {
  return string()
    .defined()
    .test((typed, { createError }) => {
      const message = problemOf(typed);
      return message ? createError({ message }) : true;
    });
}

export function textField(rule: TextRule): StringSchema<string> {
  return checkedField((typed) => textProblem(rule, typed));
}
