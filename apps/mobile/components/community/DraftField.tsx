import { countOf } from '@veteran-fitness/core/contract';
import type { ComponentProps, ReactElement } from 'react';
import { Notice, RequestError } from '@/components/ui/Notice';
import { FormField, type TextField } from '@/components/ui/TextField';
import { ChatError } from '@/lib/community/chat-socket';
import type { DraftForm } from '@/lib/community/use-draft';

const COUNT_DOWN_FROM = 100;

function lengthHint(left: number): string | undefined {
  if (left < 0) return `${countOf(-left, 'character')} too many`;
  return left <= COUNT_DOWN_FROM ? `${countOf(left, 'character')} left` : undefined;
}

/** It has no `maxLength`, which would silently cut a long paste. */
export function DraftField({
  draft,
  ...props
}: ComponentProps<typeof TextField> & { draft: DraftForm }): ReactElement {
  return <FormField multiline hint={lengthHint(draft.charactersLeft)} {...draft.field} {...props} />;
}

export function DraftError({ draft: { error, submit } }: { draft: DraftForm }): ReactElement {
  if (error instanceof ChatError) return <Notice kind="error" message={error.message} />;
  return <RequestError error={error} onRetry={submit} />;
}
