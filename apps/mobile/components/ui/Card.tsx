import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/theme';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View className={classes('gap-3 rounded-lg border border-line bg-card p-4', className)} {...props} />
  );
}
