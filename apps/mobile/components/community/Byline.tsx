import type { ReportTarget } from '@veteran-fitness/core/contract';
import type { Authored } from '@veteran-fitness/core/schemas/community';
import { format, isThisYear, isToday } from 'date-fns';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/stores/auth';

function whenWritten(time: string): string {
  if (isToday(time)) return format(time, "'Today', p");
  return format(time, isThisYear(time) ? 'MMM d, p' : 'PP');
}

/** On a narrow screen, or with large text, the words need the whole width. */
export function useRoomForAvatar(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale > 320;
}

interface BylineProps {
  item: Authored & { edited_at?: string | null };
  type: ReportTarget;
  onOptions: () => void;
}

/** Who wrote a post, comment or message and when, and whether it is hidden. */
export function Byline({ item, type, onOptions }: BylineProps): ReactElement {
  const hasAvatar = useRoomForAvatar();
  const isOwn = useAccount((state) => state.account?.userId === item.author_id);
  return (
    <View className="flex-row items-center gap-3">
      {hasAvatar && <Avatar name={item.author_name} />}
      <View className="flex-1">
        <Text variant="strong">{item.author_name}</Text>
        <Text variant="caption" tone="muted">
          {whenWritten(item.created_at)}
          {item.edited_at && ' · Edited'}
        </Text>
        {item.hidden && <Badge variant="caution" icon={EyeOff} label="Hidden by a moderator" />}
      </View>
      {!(isOwn && type === 'message') && (
        <IconButton
          label={isOwn ? `Edit or delete your ${type}` : `Report ${item.author_name}'s ${type}`}
          icon={isOwn ? Ellipsis : Flag}
          tone="muted"
          className="-mr-2 self-start"
          onPress={onOptions}
        />
      )}
    </View>
  );
}
