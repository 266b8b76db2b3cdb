import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { FixedBar, Heading } from './Text';

/** True under the tab bar, which itself keeps clear of the home bar and leaves nothing to go back to. */
export const InsideTabs = createContext(false);

/** Back, or Home for a screen that was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Navigators keep other screens mounted; this keeps the keyboard's focus out of them. */
export function Scene(props: ViewProps): ReactElement {
  const inert = !useIsFocused();
  return <View className="flex-1 bg-page" {...(Platform.OS === 'web' && { inert })} {...props} />;
}

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  /** Replaces the back button's action; null removes the button. */
  onBack?: (() => void) | null;
  /** The right end of the header. */
  action?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn off for a screen whose body is its own list; it then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack = goBack,
  action,
  footer,
  scroll = true,
  children,
}: ScreenProps): ReactElement {
  const insideTabs = use(InsideTabs);
  const { bottom } = useSafeAreaInsets();
  const showBack = !insideTabs && onBack !== null;
  return (
    <Scene role="main" style={{ paddingBottom: insideTabs ? 0 : bottom }}>
      {title && (
        <FixedBar value>
          <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-between border-b border-line px-2 py-1">
            <View className="max-w-full flex-row items-center">
              {showBack && <IconButton label="Back" icon={ArrowLeft} onPress={() => onBack()} />}
              <Heading level={1} tone={insideTabs ? 'accent' : 'ink'} className="px-2">
                {title}
              </Heading>
            </View>
            {action}
          </View>
        </FixedBar>
      )}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow gap-4 p-4"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && <View className="gap-2 border-t border-line px-4 py-3">{footer}</View>}
    </Scene>
  );
}
