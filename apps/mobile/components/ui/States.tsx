import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { errorMessage } from '@/lib/api/errors';
import { useColors } from '@/lib/theme';
import { useIsOffline } from '@/stores/connection';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-6 py-10">
      <Icon shape={icon} tone="muted" size={48} />
      <Text variant="subheading" className="max-w-full text-center">
        {title}
      </Text>
      {hint && (
        <Text tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  return <ActivityIndicator aria-label="Loading" size="large" color={useColors().accent} className="py-16" />;
}

export function OfflineState({ hint }: { hint: string }): ReactElement {
  return <EmptyState icon={WifiOff} title="You're offline" hint={hint} />;
}

/** What stands in for data that has not arrived: loading, offline, or failed with a retry. */
export function PendingState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactElement {
  if (useIsOffline()) return <OfflineState hint="This will load when you're back online." />;
  if (!error) return <LoadingState />;
  return (
    <EmptyState icon={CircleAlert} title="This didn't load" hint={errorMessage(error)}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
