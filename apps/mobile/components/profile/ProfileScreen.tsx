import type { Profile } from '@veteran-fitness/core/schemas/account';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GetHelpButton } from '@/components/help/GetHelpButton';
import { Avatar } from '@/components/ui/Avatar';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useOwnProfile } from '@/lib/account/profile';
import { DeleteAccountRow, SignOutButton } from './leaving';
import { NoticeSwitch } from './NoticeSwitch';
import { PasswordRow } from './PasswordRow';
import { PreferenceRow } from './PreferenceRow';
import { SettingsGroup } from './settings';
import { TextRow } from './TextRow';

function Settings({ profile }: { profile: Profile }): ReactElement {
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-3">
        <Avatar name={profile.display_name} />
        <View className="shrink grow basis-[10rem]">
          <Text variant="heading">{profile.display_name}</Text>
          <Text variant="detail" tone="muted">
            {profile.email}
          </Text>
        </View>
      </View>
      {profile.suspended && (
        <Notice
          kind="warning"
          message="Your account is suspended, so you can't post, comment, chat or like. You can still train and read."
        />
      )}
      <SettingsGroup title="Your workouts">
        <PreferenceRow profile={profile} name="equipment" />
        <PreferenceRow profile={profile} name="session_minutes" />
        <PreferenceRow profile={profile} name="location" />
        <PreferenceRow profile={profile} name="goals" />
      </SettingsGroup>
      <SettingsGroup title="About you">
        <TextRow profile={profile} name="display_name" />
        <TextRow profile={profile} name="branch" />
      </SettingsGroup>
      <SettingsGroup title="Notifications" hint="Notices show only while the app is open.">
        <NoticeSwitch profile={profile} name="notify_milestones" label="Milestones I reach" />
        <NoticeSwitch profile={profile} name="notify_replies" label="Replies to my posts" />
      </SettingsGroup>
      <SettingsGroup title="Account">
        <PasswordRow profile={profile} />
        <DeleteAccountRow profile={profile} />
      </SettingsGroup>
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const { data: profile, error, refetch } = useOwnProfile();
  return (
    <Screen title="Profile" action={<GetHelpButton />}>
      {profile ? <Settings profile={profile} /> : <PendingState error={error} onRetry={refetch} />}
      <SignOutButton />
    </Screen>
  );
}
