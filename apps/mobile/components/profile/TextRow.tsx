import { yupResolver } from '@hookform/resolvers/yup';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { Profile } from '@veteran-fitness/core/schemas/account';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { LinkRow } from '@/components/ui/Rows';
import { FormField } from '@/components/ui/TextField';
import { useSaveProfile } from '@/lib/account/profile';
import { textField } from '@/lib/forms/fields';
import { EditSheet } from './settings';

const FIELDS = {
  display_name: {
    rule: TEXT_RULES.displayName,
    hint: 'Other members see this on your posts, milestones and messages.',
  },
  branch: { rule: TEXT_RULES.branch, hint: 'Optional. For example Army, Navy or Coast Guard.' },
};

/** The form lives in the row, so a stray tap that closes the sheet loses nothing that was typed. */
export function TextRow({ profile, name }: { profile: Profile; name: keyof typeof FIELDS }): ReactElement {
  const { rule, hint } = FIELDS[name];
  const [open, setOpen] = useState(false);
  const save = useSaveProfile();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ text: textField(rule) })),
    values: { text: profile[name] ?? '' },
  });

  const close = (): void => {
    setOpen(false);
    save.reset();
  };
  const submit = handleSubmit(({ text }) => save.mutate({ [name]: text }, { onSuccess: close }));

  return (
    <>
      <LinkRow label={rule.label} detail={profile[name] ?? 'Not set'} onPress={() => setOpen(true)} />
      {open && (
        <EditSheet title={rule.label} request={save} onSave={submit} onClose={close}>
          <FormField
            control={control}
            name="text"
            label={rule.label}
            hideLabel
            hint={hint}
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={() => submit()}
          />
        </EditSheet>
      )}
    </>
  );
}
