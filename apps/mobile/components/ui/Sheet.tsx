import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ignoringRepeats } from '@/lib/repeat-taps';
import { IconButton } from './Button';
import { FixedBar, Heading } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. It covers dialogs, so close it before `confirm`. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  // A browser's Back button changes the screen under an open sheet.
  const onItsScreen = useIsFocused();
  useEffect(() => {
    if (!onItsScreen) onClose();
  }, [onItsScreen, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      animationType={animation}
      onRequestClose={onClose}
    >
      {/* A sheet may be opened from a bar, but is not part of it. */}
      <FixedBar value={false}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className="flex-1 bg-scrim" style={{ paddingTop: top }}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="min-h-8 grow"
              onPress={ignoringRepeats(onClose)}
            />
            <View
              className="w-full max-w-[640px] shrink self-center rounded-t-xl border-t border-line bg-card"
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center justify-between pl-4 pr-2 pt-2">
                <FixedBar value>
                  <Heading>{title}</Heading>
                </FixedBar>
                <IconButton label="Close" icon={X} onPress={onClose} />
              </View>
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-4 pt-2"
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
            </View>
          </View>
        </KeyboardAvoidingView>
      </FixedBar>
    </Modal>
  );
}

export function SheetSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      {children}
    </View>
  );
}
