import { GOAL_LABELS, LIMITS, TEXT_RULES } from '@veteran-fitness/core/contract';
import { GENERATION_FAILED } from '@veteran-fitness/core/generation';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { DraftField } from '@/components/community/DraftField';
import { GetHelpButton } from '@/components/help/GetHelpButton';
import { UrgentNotice, useUrgentWording } from '@/components/help/UrgentNotice';
import { SituationBar } from '@/components/situation/SituationBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { PendingState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { refusalOf } from '@/lib/api/errors';
import { useRanking, type Ranked } from '@/lib/catalogue/use-ranking';
import { useGenerate, useGenerated } from '@/lib/coach/generate';
import { useDraft } from '@/lib/community/use-draft';
import { useIsOffline } from '@/stores/connection';
import { Options } from './Options';

function Generator({ ranking, profile }: Ranked): ReactElement {
  const generate = useGenerate();
  const generated = useGenerated();
  const offline = useIsOffline();
  const scroller = useRef<ScrollView>(null);
  const revealed = useRef(generated);

  // New options are often below the fold, where nothing would show that they had come.
  const reveal = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (revealed.current !== generated)
      scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
    revealed.current = generated;
  };

  const goal = useDraft({
    place: 'workout goal',
    rule: TEXT_RULES.goalText,
    original: generated?.goal_text ?? '',
    send({ body }) {
      Keyboard.dismiss();
      return generate.mutateAsync({ ...ranking.situation, goal_text: body.trim() });
    },
  });
  const typed = useWatch({ control: goal.field.control, name: goal.field.name });
  const urgent = useUrgentWording(typed);

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View className="gap-4 p-4">
        {offline && <Notice kind="warning" message="You're offline. Generating needs a connection." />}
        <View className="gap-2">
          <SituationBar ranking={ranking} profile={profile} compact />
          <Text variant="detail" tone="muted">
            {`Your goals: ${ranking.situation.goals.map((goal) => GOAL_LABELS[goal]).join(', ')}`}
          </Text>
        </View>
        <DraftField
          draft={goal}
          label="Goal (optional)"
          placeholder="Like “looser shoulders” or “no squats”"
          className="min-h-20 web:[field-sizing:content]"
        />
        <UrgentNotice wording={urgent} />
        {generate.error && !offline && (
          <Notice kind="error" message={refusalOf(generate.error)?.message ?? GENERATION_FAILED} />
        )}
        <Button
          label="Generate"
          icon={Sparkles}
          size="large"
          variant={generated ? 'outline' : 'filled'}
          disabled={offline}
          busy={generate.isPending}
          onPress={goal.submit}
        />
        <Text variant="detail" tone="muted">
          {`You get up to ${LIMITS.generatedOptions} workouts made from library exercises, and can ask ${LIMITS.generationsPerDay} times a day.`}
        </Text>
      </View>
      {generated && !generate.isPending && (
        <View onLayout={reveal}>
          <Options generated={generated} ranking={ranking} />
        </View>
      )}
    </ScrollView>
  );
}

export function GenerateScreen(): ReactElement {
  const { ranked, error, refresh } = useRanking();
  return (
    <Screen title="Generate" action={<GetHelpButton />} scroll={!ranked}>
      {ranked ? <Generator {...ranked} /> : <PendingState error={error} onRetry={refresh} />}
    </Screen>
  );
}
