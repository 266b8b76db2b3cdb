import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Notice } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';
import { useDraft, type DraftOptions } from '@/lib/community/use-draft';
import { useIsOffline } from '@/stores/connection';
import { DraftError, DraftField } from './DraftField';

interface EditorProps extends DraftOptions {
  title: string;
  /** The word on the button. */
  action: string;
}

/** Its Back button asks before discarding. Leaving any other way keeps the draft for next time. */
export function Editor({ title, action, ...options }: EditorProps): ReactElement {
  const draft = useDraft({ ...options, onSent: goBack });
  const offline = useIsOffline();

  async function leave(): Promise<void> {
    const question = {
      title: 'Discard what you typed?',
      message: "It hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      danger: true,
    };
    if (draft.hasChanges && !(await confirm(question))) return;
    draft.discard();
    goBack();
  }

  return (
    <Screen
      title={title}
      onBack={leave}
      footer={
        <Button label={action} size="large" busy={draft.sending} disabled={offline} onPress={draft.submit} />
      }
    >
      {offline && <Notice message="You're offline. What you type is kept here." />}
      <DraftError draft={draft} />
      <DraftField
        draft={draft}
        label={`Your ${options.rule.label.toLowerCase()}`}
        placeholder="Every member can read this."
        autoFocus
        className="h-52"
      />
    </Screen>
  );
}
