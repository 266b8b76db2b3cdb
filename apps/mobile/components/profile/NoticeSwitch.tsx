import type { Profile } from '@veteran-fitness/core/schemas/account';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RequestError } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { useSaveProfile } from '@/lib/account/profile';

interface NoticeSwitchProps {
  profile: Profile;
  name: 'notify_milestones' | 'notify_replies';
  label: string;
}

/** Moves at once, and moves back with the reason if the save fails. */
export function NoticeSwitch({ profile, name, label }: NoticeSwitchProps): ReactElement {
  const save = useSaveProfile();
  const saving = save.isPending ? save.variables[name] : undefined;
  return (
    <View className={save.isError ? 'pb-3' : ''}>
      <SwitchRow
        label={label}
        value={saving ?? profile[name]}
        onChange={(value) => save.mutate({ [name]: value })}
      />
      <RequestError error={save.error} />
    </View>
  );
}
