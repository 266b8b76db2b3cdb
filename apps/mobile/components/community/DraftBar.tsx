import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { DraftForm } from '@/lib/community/use-draft';
import { useColors } from '@/lib/theme';
import { useIsOffline } from '@/stores/connection';
import { DraftError, DraftField } from './DraftField';

/** The box under a conversation. With large text it scrolls, and never pushes itself off the screen. */
export function DraftBar({ draft, label }: { draft: DraftForm; label: string }): ReactElement {
  const offline = useIsOffline();
  const colors = useColors();
  return (
    <ScrollView
      className="shrink grow-0 border-t border-line"
      contentContainerClassName="gap-2 px-4 py-3"
      keyboardShouldPersistTaps="handled"
    >
      <DraftError draft={draft} />
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <DraftField
            draft={draft}
            label={label}
            hideLabel
            placeholder={label}
            className="max-h-32 web:[field-sizing:content]"
          />
        </View>
        <Touchable
          aria-label="Send"
          aria-busy={draft.sending}
          disabled={offline}
          className="items-center justify-center rounded-md bg-accent"
          onPress={draft.submit}
        >
          {draft.sending ? (
            <ActivityIndicator aria-hidden color={colors['on-accent']} />
          ) : (
            <Icon shape={SendHorizontal} tone="on-accent" />
          )}
        </Touchable>
      </View>
    </ScrollView>
  );
}
