import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { textLength, type TextRule } from '@veteran-fitness/core/contract';
import type { Draft } from '@veteran-fitness/core/schemas/community';
import { useForm, type Control } from 'react-hook-form';
import { object } from 'yup';
import { newId } from '@/lib/new-id';
import { textField } from '@/lib/forms/fields';
import { keepDraft, useDrafts } from '@/stores/drafts';

export interface DraftOptions {
  /** Names the stored draft. */
  place: string;
  rule: TextRule;
  /** The text being edited. */
  original?: string;
  send: (draft: Required<Draft>) => Promise<unknown>;
  onSent?: () => void;
}

export interface DraftForm {
  /** The props of its `FormField`. */
  field: { control: Control<{ body: string }>; name: 'body'; onChangeText: (body: string) => void };
  charactersLeft: number;
  hasChanges: boolean;
  sending: boolean;
  error: Error | null;
  submit: () => void;
  discard: () => void;
}

/** A one-field form whose text is kept until the server has it. */
export function useDraft({ place, rule, original = '', send, onSent }: DraftOptions): DraftForm {
  const body = useDrafts((drafts) => drafts[place]?.body) ?? original;
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: yupResolver(object({ body: textField(rule) })),
    values: { body },
  });
  const discard = (): void => keepDraft(place, undefined);

  const sending = useMutation({
    mutationFn: send,
    onSuccess(_reply, sent) {
      // Anything typed meanwhile stays.
      if (useDrafts.getState()[place]?.id === sent.id) discard();
    },
  });

  const submit = handleSubmit((form) => {
    if (sending.isPending) return;
    // The same text goes again under the same id, so a retry can't make a second copy.
    const draft = { body: form.body, id: useDrafts.getState()[place]?.id ?? newId() };
    keepDraft(place, draft);
    sending.mutate(draft, { onSuccess: onSent });
  });

  function onChangeText(typed: string): void {
    setValue('body', typed);
    clearErrors();
    keepDraft(place, typed === original ? undefined : { body: typed });
    if (sending.isError) sending.reset();
  }

  return {
    field: { control, name: 'body', onChangeText },
    charactersLeft: rule.max - textLength(body.trim()),
    hasChanges: body.trim() !== original,
    sending: sending.isPending,
    error: sending.error,
    submit: () => void submit(),
    discard,
  };
}
