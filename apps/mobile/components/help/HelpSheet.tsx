import { crisisCall } from '@veteran-fitness/core/coach';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet, SheetSection } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useHelpContacts } from '@/lib/coach/help-contacts';

export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const contacts = useHelpContacts();
  const { emergency_number, crisis_name, crisis_number, crisis_text_number } = contacts;
  const [unreached, setUnreached] = useState<string>();

  // A tablet may have no way to call or text.
  const reach = (scheme: 'tel' | 'sms', number: string) => (): Promise<unknown> =>
    Linking.openURL(`${scheme}:${number.replace(/[^\d+]/g, '')}`).catch(() => setUnreached(number));

  return (
    <Sheet
      title="Get help now"
      onClose={onClose}
      footer={
        unreached && <Notice kind="error" message={`This device can't do that. Use a phone: ${unreached}.`} />
      }
    >
      <SheetSection title="Emergency">
        <Button
          label={`Call ${emergency_number}`}
          icon={Phone}
          variant="danger"
          size="large"
          onPress={reach('tel', emergency_number)}
        />
        <Text tone="muted">For chest pain, fainting, trouble breathing or any danger to life.</Text>
      </SheetSection>
      <SheetSection title={crisis_name}>
        <Button
          label={`Call ${crisisCall(contacts)}`}
          icon={Phone}
          size="large"
          onPress={reach('tel', crisis_number)}
        />
        {crisis_text_number && (
          <Button
            label={`Text ${crisis_text_number}`}
            icon={MessageSquare}
            variant="outline"
            size="large"
            onPress={reach('sms', crisis_text_number)}
          />
        )}
        <Text tone="muted">If you are thinking of suicide, or just need to talk to someone.</Text>
      </SheetSection>
    </Sheet>
  );
}
