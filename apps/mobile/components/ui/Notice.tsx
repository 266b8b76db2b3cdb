import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { errorMessage, refusalOf } from '@/lib/api/errors';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { icon: Info, tone: 'muted', role: undefined },
  warning: { icon: TriangleAlert, tone: 'warning', role: undefined },
  success: { icon: CircleCheck, tone: 'success', role: 'status' },
  error: { icon: CircleAlert, tone: 'danger', role: 'alert' },
} as const;

/** Phones do not read out a role of "alert" or "status" when it appears, as browsers do. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

interface NoticeProps {
  kind?: keyof typeof KINDS;
  message: string;
  /** An action to offer under the message. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', message, children }: NoticeProps): ReactElement {
  const { icon, tone, role } = KINDS[kind];
  useAnnouncement(role && message);
  return (
    <View className="gap-2 rounded-lg bg-fill p-3">
      <View role={role} className="flex-row gap-2">
        <Icon shape={icon} tone={tone} size={22} />
        <Text variant="detail" tone={kind === 'error' ? 'danger' : 'ink'} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** A failed request, inline: a refusal in the server's words, or a fault with a way to try again. */
export function RequestError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement | null {
  if (!error) return null;
  return (
    <Notice kind="error" message={errorMessage(error)}>
      {onRetry && !refusalOf(error) && <Button label="Try again" variant="outline" onPress={onRetry} />}
    </Notice>
  );
}
