import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/States';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState icon={CircleAlert} title="Something went wrong" hint="Your finished workouts are safe.">
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
