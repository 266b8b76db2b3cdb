import { countOf } from '@veteran-fitness/core/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/Notice';
import { FixedBar, Text } from '@/components/ui/Text';
import { useIsOffline } from '@/stores/connection';
import { useWaitingSessionCount } from '@/stores/queue';

/** Pushes the screen down, so that it covers nothing. */
export function OfflineStrip(): ReactElement | null {
  const offline = useIsOffline();
  const waiting = useWaitingSessionCount();
  const detail = waiting > 0 ? `${countOf(waiting, 'workout')} to upload` : 'You can still train';
  const message = offline ? `Offline · ${detail}` : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-offline px-4 py-1.5">
      <Icon shape={WifiOff} tone="on-offline" size={18} />
      <FixedBar value>
        <Text variant="label" tone="on-offline">
          {message}
        </Text>
      </FixedBar>
    </View>
  );
}
