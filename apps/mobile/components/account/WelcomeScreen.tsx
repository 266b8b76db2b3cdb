import { yupResolver } from '@hookform/resolvers/yup';
import { cleanEmail, emailProblem } from '@veteran-fitness/core/contract';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import Timer from 'lucide-react-native/icons/timer';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'yup';
import appIcon from '@/assets/icon.png';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RequestError } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Heading, Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useRequestCode, useSignInProgress } from '@/lib/account/sign-in';
import { checkedField } from '@/lib/forms/fields';

const resolver = yupResolver(object({ email: checkedField(emailProblem) }));

const PROMISES = [
  { icon: Armchair, words: 'Seated or standing, at home or away' },
  { icon: Timer, words: 'From 5 minutes, with what you have' },
  { icon: UsersRound, words: 'Alongside other veterans' },
];

export function WelcomeScreen(): ReactElement {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: '' } });
  const requestCode = useRequestCode();

  const withAddress = (next: (email: string) => void): (() => void) =>
    handleSubmit((form) => {
      const email = cleanEmail(form.email);
      useSignInProgress.setState({ email });
      next(email);
    });
  const sendCode = withAddress((email) =>
    requestCode.mutate(email, { onSuccess: () => router.push('/code') }),
  );

  return (
    <Screen>
      <View className="grow justify-center gap-4 py-4">
        <Image source={appIcon} accessibilityLabel="" style={{ width: 72, height: 72, borderRadius: 18 }} />
        <View className="gap-1">
          <Heading level={1} tone="accent" className="text-3xl">
            Veteran Fitness
          </Heading>
          <Text variant="subheading">Workouts that fit you, as you are today.</Text>
        </View>
        {PROMISES.map(({ icon, words }) => (
          <View key={words} className="flex-row items-center gap-3">
            <Icon shape={icon} tone="accent" />
            <Text tone="muted">{words}</Text>
          </View>
        ))}
      </View>
      <FormField
        control={control}
        name="email"
        label="E-mail address"
        hint="New here? This also creates your account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={sendCode}
      />
      <RequestError error={requestCode.error} />
      <View className="gap-2">
        <Button label="Send me a code" size="large" busy={requestCode.isPending} onPress={sendCode} />
        <Button
          label="Use my password"
          variant="ghost"
          onPress={withAddress(() => router.push('/password'))}
        />
      </View>
    </Screen>
  );
}
