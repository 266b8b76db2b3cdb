import { yupResolver } from '@hookform/resolvers/yup';
import { TEXT_RULES } from '@veteran-fitness/core/contract';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { RequestError } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormField } from '@/components/ui/TextField';
import { useRequestCode, useSignIn, useSignInProgress } from '@/lib/account/sign-in';
import { textField } from '@/lib/forms/fields';

const resolver = yupResolver(object({ password: textField(TEXT_RULES.passwordAttempt) }));

export function PasswordScreen(): ReactElement {
  const { email } = useSignInProgress();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { password: '' } });
  const [shown, setShown] = useState(false);
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  if (!email && signIn.isIdle) return <Redirect href="/welcome" />;

  const submit = handleSubmit((form) => signIn.mutate(form));
  return (
    <Screen title="Enter your password">
      <Text>
        Signing in as <Text variant="strong">{email}</Text>
      </Text>
      <FormField
        control={control}
        name="password"
        label="Password"
        secureTextEntry={!shown}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <SwitchRow label="Show what I type" value={shown} onChange={setShown} />
      <RequestError error={requestCode.error ?? signIn.error} />
      <Button label="Sign in" size="large" busy={signIn.isPending} onPress={() => submit()} />
      <Button
        label="Send me a code instead"
        variant="ghost"
        busy={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: () => router.replace('/code') })}
      />
    </Screen>
  );
}
