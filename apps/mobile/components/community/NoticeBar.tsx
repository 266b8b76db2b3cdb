import { router, useIsFocused } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/Notice';
import { FixedBar, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { clearNotice, useNextNotice } from '@/lib/push/notices';

/** Sits above the tabs and covers nothing. While another screen is open, such as the Player, it waits in silence. */
export function NoticeBar(): ReactElement | null {
  const next = useNextNotice();
  const notice = useIsFocused() ? next : undefined;
  useAnnouncement(notice?.body);
  if (!notice) return null;

  const open = (): void => {
    clearNotice(notice);
    router.navigate(notice.post_id ? `/post/${notice.post_id}` : '/progress');
  };
  return (
    <View aria-live="polite" className="flex-row items-center bg-tint pr-2">
      <Touchable className="flex-1 flex-row items-center gap-3 py-2 pl-4" onPress={open}>
        <Icon shape={notice.kind === 'reply' ? MessageCircle : Award} tone="accent" />
        <FixedBar value>
          <Text variant="label">{notice.body}</Text>
        </FixedBar>
      </Touchable>
      <IconButton label="Dismiss notice" icon={X} onPress={() => clearNotice(notice)} />
    </View>
  );
}
