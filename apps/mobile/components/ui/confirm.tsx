import * as AlertDialog from '@rn-primitives/alert-dialog';
import { usePathname } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './Button';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Whether saying yes loses something. */
  danger?: boolean;
}

const useQuestion = create<{ asked: (Question & { resolve: (agreed: boolean) => void }) | null }>(() => ({
  asked: null,
}));

function answer(agreed: boolean): void {
  const { asked } = useQuestion.getState();
  useQuestion.setState({ asked: null });
  asked?.resolve(agreed);
}

/** Asks in a dialog, and resolves to whether the member agreed. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

/** Shows the questions of `confirm`. The root layout has the only one. */
export function ConfirmDialog(): ReactElement | null {
  const asked = useQuestion((state) => state.asked);
  // A question lapses with the screen that asked it.
  const screen = usePathname();
  useEffect(() => () => answer(false), [screen]);
  if (!asked) return null;
  return (
    <AlertDialog.Root open onOpenChange={() => answer(false)}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="absolute inset-0 items-center justify-center bg-scrim px-4 py-12">
          <AlertDialog.Content className="max-h-full w-full max-w-[420px] rounded-lg border border-line bg-card">
            <ScrollView contentContainerClassName="gap-3 p-5">
              <AlertDialog.Title asChild>
                <Text variant="heading">{asked.title}</Text>
              </AlertDialog.Title>
              <AlertDialog.Description asChild>
                <Text>{asked.message}</Text>
              </AlertDialog.Description>
              <View className="gap-2 pt-2">
                <Button
                  label={asked.confirmLabel}
                  variant={asked.danger ? 'danger' : 'filled'}
                  onPress={() => answer(true)}
                />
                <AlertDialog.Cancel asChild>
                  <Button label={asked.cancelLabel ?? 'Cancel'} variant="outline" />
                </AlertDialog.Cancel>
              </View>
            </ScrollView>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
