import { COACH_FAILED } from '@veteran-fitness/core/coach';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DraftBar } from '@/components/community/DraftBar';
import { GetHelpButton } from '@/components/help/GetHelpButton';
import { UrgentNotice, useUrgentWording } from '@/components/help/UrgentNotice';
import { Notice, useAnnouncement } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { refusalOf } from '@/lib/api/errors';
import { useRanking } from '@/lib/catalogue/use-ranking';
import { useAskCoach } from '@/lib/coach/conversation';
import { useDraft } from '@/lib/community/use-draft';
import { useIsOffline } from '@/stores/connection';
import { Conversation, type Status } from './Conversation';

export function CoachScreen(): ReactElement {
  const ask = useAskCoach();
  const { ranked } = useRanking();
  const offline = useIsOffline();
  const question = useDraft({
    place: 'coach',
    rule: TEXT_RULES.coachQuestion,
    send: ({ body }) => ask.mutateAsync({ ...ranked?.ranking.situation, message: body }),
  });
  const typed = useWatch({ control: question.field.control, name: question.field.name });
  const urgent = useUrgentWording(typed);
  useAnnouncement(ask.data?.reply);

  const unanswered = (key: string, notice: ReactElement): Status => ({
    key: urgent ? `${key} urgent` : key,
    content: (
      <>
        <UrgentNotice wording={urgent} />
        {notice}
      </>
    ),
  });

  function status(): Status | undefined {
    if (offline) {
      return unanswered(
        'offline',
        <Notice kind="warning" message="You're offline. The coach needs a connection." />,
      );
    }
    if (question.error) {
      const message = refusalOf(question.error)?.message ?? COACH_FAILED;
      return unanswered(`failed ${ask.submittedAt}`, <Notice kind="error" message={message} />);
    }
    if (!question.sending) return undefined;
    return {
      key: `waiting ${ask.submittedAt}`,
      content: <Notice message="The coach is working on an answer…" />,
    };
  }

  return (
    <Screen title="AI Coach" action={<GetHelpButton />} scroll={false}>
      <View role="note" className="bg-fill px-4 py-1.5">
        <Text variant="caption" className="text-center font-strong">
          This is not medical advice.
        </Text>
      </View>
      <View className="flex-1">
        <Conversation status={status()} />
      </View>
      {/* A failure is shown in the conversation, where large text has room. */}
      <DraftBar draft={{ ...question, error: null }} label="Question" />
    </Screen>
  );
}
