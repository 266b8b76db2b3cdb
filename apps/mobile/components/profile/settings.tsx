import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RequestError } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Heading, Text } from '@/components/ui/Text';

interface SettingsGroupProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A titled card of rows, with a hairline above each. */
export function SettingsGroup({ title, hint, children }: SettingsGroupProps): ReactElement {
  return (
    <Card className="gap-0 pb-1">
      <View className="pb-2">
        <Heading variant="subheading">{title}</Heading>
        {hint && (
          <Text variant="detail" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {Children.map(children, (row) => (
        <View className="border-t border-line">{row}</View>
      ))}
    </Card>
  );
}

interface EditSheetProps {
  title: string;
  request: { isPending: boolean; error: unknown };
  onSave: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** Stays open, with what was entered, when a save fails. */
export function EditSheet({ title, request, onSave, onClose, children }: EditSheetProps): ReactElement {
  const footer = (
    <>
      <RequestError error={request.error} />
      <Button label="Save" size="large" busy={request.isPending} onPress={() => onSave()} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
