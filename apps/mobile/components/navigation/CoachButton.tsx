import { router } from 'expo-router';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';

export function CoachButton(): ReactElement {
  return (
    <Button
      label="AI Coach"
      icon={MessageCircleQuestionMark}
      variant="ghost"
      size="small"
      onPress={() => router.push('/coach')}
    />
  );
}
