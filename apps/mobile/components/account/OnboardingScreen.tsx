import type { Situation } from '@veteran-fitness/core/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { SituationField, useSituationForm } from '@/components/situation/SituationField';
import { Button } from '@/components/ui/Button';
import { Notice, RequestError } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FieldError } from '@/components/ui/TextField';
import { useSaveProfile } from '@/lib/account/profile';
import { signOut } from '@/lib/account/sign-in';
import { classes } from '@/lib/theme';
import { markOnboarded } from '@/stores/auth';

const STEPS: (keyof Situation)[][] = [['equipment'], ['session_minutes'], ['location', 'goals']];

export function OnboardingScreen(): ReactElement {
  const [step, setStep] = useState(0);
  const { control, trigger, handleSubmit, formState } = useSituationForm();
  const save = useSaveProfile();
  const fields = STEPS[step] ?? [];
  const isLast = step === STEPS.length - 1;

  // Android's own back button would otherwise leave the app, and the answers with it.
  useEffect(() => {
    if (step === 0 || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => listener.remove();
  }, [step]);

  const advance = async (): Promise<void> => {
    if (isLast) await handleSubmit((situation) => save.mutate(situation, { onSuccess: markOnboarded }))();
    else if (await trigger(fields)) setStep(step + 1);
  };

  const onward = (
    <>
      {/* The last step scrolls, so its unanswered question may be out of sight. */}
      {isLast && !formState.isValid && formState.isSubmitted && (
        <FieldError message="Answer both questions to go on." />
      )}
      <RequestError error={save.error} />
      <Button
        label={isLast ? 'Save and see my workouts' : 'Next'}
        size="large"
        busy={save.isPending}
        onPress={advance}
      />
    </>
  );

  return (
    <Screen
      key={step}
      title={`Step ${step + 1} of ${STEPS.length}`}
      onBack={step === 0 ? signOut : () => setStep(step - 1)}
      footer={!isLast && onward}
    >
      <View className="flex-row gap-1.5">
        {STEPS.map((_, index) => (
          <View
            key={index}
            className={classes('h-1.5 flex-1 rounded-full', index <= step ? 'bg-accent' : 'bg-line')}
          />
        ))}
      </View>
      {fields.map((name) => (
        <SituationField key={name} control={control} name={name} />
      ))}
      {isLast && (
        <>
          <Notice
            kind="warning"
            message="Check with your clinician before you start, above all after an injury or surgery."
          />
          <Notice message="Your milestones, such as a 7-day streak, are posted to the community feed under your display name. You can change that name, and these answers, in Profile." />
          {/* Under the notes and not in the footer, so that no one saves without having passed them. */}
          {onward}
        </>
      )}
    </Screen>
  );
}
