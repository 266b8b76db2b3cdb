import { Alert, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { codeProblem, emailProblem, TEXT_RULES } from '@veteran-fitness/core/contract';
import { useState, type ReactElement } from 'react';
import { Form, PasswordInput, TextInput, useLogin } from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { api } from '../api/client';
import { PageHeading } from '../shared/PageHeading';
import { checked, checkedText } from '../shared/validators';

type Step = 'address' | 'code' | 'password';

export function SignInPage(): ReactElement {
  const login = useLogin();
  const [step, setStep] = useState<Step>('address');
  const [sentNotice, setSentNotice] = useState('');

  const submit = useMutation({
    async mutationFn({ email, ...proofs }: FieldValues) {
      if (step !== 'address') return login({ email, [step]: proofs[step] }, '/');
      setSentNotice((await api.post<{ message: string }>('/auth/code', { email })).data.message);
      setStep('code');
    },
  });

  function switchWay(): void {
    submit.reset();
    setStep(step === 'address' ? 'password' : 'address');
  }

  return (
    <Stack component="main" sx={{ maxWidth: 440, mx: 'auto', px: 2, pt: '16vh' }}>
      <PageHeading title="Staff sign-in" about="For the curators and moderators of Veteran Fitness." />
      <Form
        noValidate
        disableInvalidFormNotification
        onSubmit={(values: FieldValues) => submit.mutate(values)}
      >
        <Stack sx={{ gap: 1.5 }}>
          <TextInput
            source="email"
            label="E-mail address"
            type="email"
            autoComplete="username"
            validate={checked(emailProblem)}
            helperText={false}
          />
          {step === 'code' && (
            <TextInput
              source="code"
              label="Sign-in code"
              autoFocus
              autoComplete="one-time-code"
              validate={checked(codeProblem)}
              helperText={sentNotice}
              shouldUnregister
            />
          )}
          {step === 'password' && (
            <PasswordInput
              source="password"
              label="Password"
              autoComplete="current-password"
              validate={checkedText(TEXT_RULES.passwordAttempt)}
              helperText={false}
              shouldUnregister
            />
          )}
          {submit.error && (
            <Alert severity="error" variant="outlined">
              {submit.error.message}
            </Alert>
          )}
          <Button type="submit" variant="contained" size="large" disabled={submit.isPending}>
            {step === 'address' ? 'Send me a code' : 'Sign in'}
          </Button>
          <Button onClick={switchWay}>
            {{ address: 'Use a password', code: 'Ask for a new code', password: 'Use a code' }[step]}
          </Button>
        </Stack>
      </Form>
    </Stack>
  );
}
