import { countOf } from '@veteran-fitness/core/contract';
import type { Profile } from '@veteran-fitness/core/schemas/account';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { RequestError } from '@/components/ui/Notice';
import { LinkRow } from '@/components/ui/Rows';
import { useDeleteAccount } from '@/lib/account/manage';
import { signOut } from '@/lib/account/sign-in';
import { useIsOffline } from '@/stores/connection';
import { useWaitingSessionCount } from '@/stores/queue';

export function SignOutButton(): ReactElement {
  const waiting = useWaitingSessionCount();
  const offline = useIsOffline();
  const message = [
    waiting > 0 &&
      `You have ${countOf(waiting, 'workout')} waiting to upload, which will stay on this phone until you sign in here again.`,
    offline && "You're offline, so you can't sign in again or open a workout until you're back online.",
  ]
    .filter(Boolean)
    .join(' ');

  const leave = async (): Promise<void> => {
    const question = { title: 'Sign out?', confirmLabel: 'Sign out anyway', cancelLabel: 'Stay signed in' };
    if (!message || (await confirm({ ...question, message }))) signOut();
  };
  return <Button label="Sign out" icon={LogOut} variant="outline" size="large" onPress={leave} />;
}

export function DeleteAccountRow({ profile }: { profile: Profile }): ReactElement {
  const deletion = useDeleteAccount(profile.id);
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Delete your account?',
      message:
        "This removes your profile, workouts, saved routines, posts, comments, likes, chat messages and coach history. It can't be undone.",
      confirmLabel: 'Delete everything',
      cancelLabel: 'Keep my account',
      danger: true,
    });
    if (agreed) deletion.mutate();
  };
  return (
    <View className={deletion.isError ? 'pb-3' : ''}>
      <LinkRow
        label={deletion.isPending ? 'Deleting…' : 'Delete account'}
        tone="danger"
        disabled={deletion.isPending}
        onPress={ask}
      />
      <RequestError error={deletion.error} />
    </View>
  );
}
