import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '../errors';

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};
const UNITS: Record<string, string> = { string: ' characters', array: ' items' };
const MAX_FIELDS = 20;

/** `['items', 0, 'rest_sec']` becomes "Rest sec". */
function labelOf(path: PropertyKey[] = []): string {
  const name = path.findLast((part) => typeof part === 'string') ?? 'the request';
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}

/** For the checks that have no message of their own. */
function complaintOf(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_small':
      return `must be ${issue.inclusive === false ? 'more than' : 'at least'} ${issue.minimum}${UNITS[issue.origin] ?? ''}`;
    case 'too_big':
      return `must be ${issue.inclusive === false ? 'less than' : 'at most'} ${issue.maximum}${UNITS[issue.origin] ?? ''}`;
    default:
      return 'is not valid';
  }
}

/** A schema that many fields share, such as an id or a date, can't name the field in its own message. */
function messageOf({ code, path, message }: z.core.$ZodIssue): string {
  const label = labelOf(path);
  if (message.startsWith(' ')) return label + message;
  return code === 'invalid_format' || code === 'invalid_type' ? `${label}: ${message}` : message;
}

/** The checked value, or a 400 that names each field. Socket frames go through it too. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  // Parsing with options is slower, so only a failure pays for the wording.
  const { issues } =
    schema.safeParse(input, { error: (issue) => ` ${complaintOf(issue)}.` }).error ?? result.error;
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_FIELDS))
    fields[issue.path.join('.') || 'request'] ??= messageOf(issue);
  throw new ApiError(400, 'invalid_input', Object.values(fields)[0]!, { fields });
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    try {
      // No body at all is an empty one.
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  };
