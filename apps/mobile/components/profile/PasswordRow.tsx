import { yupResolver } from '@hookform/resolvers/yup';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { Profile } from '@veteran-fitness/core/schemas/account';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useAnnouncement } from '@/components/ui/Notice';
import { LinkRow, SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useSetPassword } from '@/lib/account/manage';
import { textField } from '@/lib/forms/fields';
import { EditSheet } from './settings';

const resolver = yupResolver(object({ password: textField(TEXT_RULES.password) }));

interface PasswordSheetProps {
  replacing: boolean;
  onSaved: () => void;
  onClose: () => void;
}

function PasswordSheet({ replacing, onSaved, onClose }: PasswordSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: '' } });
  const [shown, setShown] = useState(false);
  const save = useSetPassword();
  const submit = handleSubmit((form) => save.mutate(form, { onSuccess: onSaved }));
  return (
    <EditSheet title="Password" request={save} onSave={submit} onClose={onClose}>
      <FormField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${TEXT_RULES.password.min} characters. If you forget it, sign in with a code.`}
        secureTextEntry={!shown}
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <SwitchRow label="Show what I type" value={shown} onChange={setShown} />
      {replacing && <Text variant="detail">Changing it signs you out on your other devices.</Text>}
    </EditSheet>
  );
}

export function PasswordRow({ profile }: { profile: Profile }): ReactElement {
  const [stage, setStage] = useState<'closed' | 'open' | 'saved'>('closed');
  const outcome = stage === 'saved' ? 'Your new password is saved' : undefined;
  useAnnouncement(outcome);
  return (
    <>
      <LinkRow
        label={profile.has_password ? 'Change password' : 'Set a password'}
        detail={outcome ?? (profile.has_password ? undefined : 'Sign in without waiting for a code')}
        onPress={() => setStage('open')}
      />
      {stage === 'open' && (
        <PasswordSheet
          replacing={profile.has_password}
          onSaved={() => setStage('saved')}
          onClose={() => setStage('closed')}
        />
      )}
    </>
  );
}
