import { cleanCode, codeProblem, LIMITS } from '@veteran-fitness/core/contract';
import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';
import { Button } from '@/components/ui/Button';
import { Notice, RequestError } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FieldError } from '@/components/ui/TextField';
import { useRequestCode, useSignIn, useSignInProgress } from '@/lib/account/sign-in';
import { classes } from '@/lib/theme';

// The field would otherwise cut a pasted "123 456" at six characters, before it is cleaned.
const LONGEST_PASTE = 40;

function renderDigit({ index, symbol, isFocused }: RenderCellOptions): ReactElement {
  return (
    <View
      key={index}
      aria-hidden
      className={classes(
        'min-h-16 flex-1 items-center justify-center rounded-md bg-card',
        isFocused ? 'border-2 border-accent' : 'border border-edge',
      )}
    >
      <Text variant="title">{symbol}</Text>
    </View>
  );
}

export function CodeScreen(): ReactElement {
  const { email, delivery } = useSignInProgress();
  const [code, setCode] = useState('');
  const [triedTooSoon, setTriedTooSoon] = useState(false);
  const signIn = useSignIn();
  const resend = useRequestCode();
  if (!email && signIn.isIdle) return <Redirect href="/welcome" />;

  const submit = (digits: string): void => {
    const incomplete = codeProblem(digits) !== null;
    setTriedTooSoon(incomplete);
    if (!incomplete && !signIn.isPending) signIn.mutate({ code: digits });
  };
  const type = (typed: string): void => {
    const digits = cleanCode(typed).slice(0, LIMITS.signInCodeDigits);
    setCode(digits);
    if (digits !== code && !codeProblem(digits)) submit(digits);
  };
  const askAgain = (): void => {
    setCode('');
    signIn.reset();
    resend.mutate(email);
  };

  return (
    <Screen title="Enter your code">
      <Text>
        Signing in as <Text variant="strong">{email}</Text>
      </Text>
      <Text>{delivery}</Text>
      <CodeField
        aria-label="Sign-in code"
        autoFocus
        value={code}
        onChangeText={type}
        onSubmitEditing={() => submit(code)}
        cellCount={LIMITS.signInCodeDigits}
        maxLength={LONGEST_PASTE}
        inputMode="numeric"
        textContentType="oneTimeCode"
        rootStyle={{ gap: 6 }}
        renderCell={renderDigit}
      />
      <FieldError message={(triedTooSoon && codeProblem(code)) || undefined} />
      <RequestError error={signIn.error ?? resend.error} />
      {resend.isSuccess && !signIn.error && <Notice kind="success" message="A new code is on its way." />}
      <Button label="Sign in" size="large" busy={signIn.isPending} onPress={() => submit(code)} />
      <Button label="Send a new code" variant="ghost" busy={resend.isPending} onPress={askAgain} />
    </Screen>
  );
}
