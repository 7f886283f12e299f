import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH, requestCode, verifyCode } from '@shuttle/domain/contract/accounts';
import type { ApiError } from '@shuttle/domain/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';
import { callApi } from '../../api/client';
import { startSession } from '../../api/session';
import { Button } from '../../ui/button';
import { FlapFigure } from '../../ui/figures';
import { Board, Column, Row } from '../../ui/layout';
import { Footer, Screen, ScrollArea } from '../../ui/screen';
import { Detail, ErrorText, Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';

function describeError(error: ApiError | null): string | undefined {
  const isUnreachable = error?.code === 'offline' || error?.code === 'unavailable';
  return isUnreachable ? "Can't reach sign-in, try again" : error?.message;
}

function useCodeRequest() {
  return useMutation({ mutationFn: (body: { email: string }) => callApi(requestCode, { body }) });
}

function EmailStep({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const form = useForm({ resolver: zodResolver(requestCode.body), defaultValues: { email } });
  const request = useCodeRequest();
  const submitForm = form.handleSubmit((body) =>
    request.mutate(body, { onSuccess: () => onSent(body.email) }),
  );

  return (
    <>
      <ScrollArea>
        <Board padded gap={16} style={{ paddingBottom: 28 }}>
          <FlapFigure value="SHUTTLE" />
          <Text tone="muted">
            A reserved seat to your office door, at a fixed price per kilometre.
          </Text>
        </Board>
        <Column padded>
          <FormTextField
            control={form.control}
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
            error={describeError(request.error)}
          />
          <Detail>New here? The same code creates your account. There is no password.</Detail>
        </Column>
      </ScrollArea>
      <Footer>
        <Button
          variant="primary"
          label="Email me a code"
          isBusy={request.isPending}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}

function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }) {
  const form = useForm({
    resolver: zodResolver(verifyCode.body),
    defaultValues: { email, code: '' },
  });
  const resend = useCodeRequest();
  const verification = useMutation({
    mutationFn: (body: { email: string; code: string }) => callApi(verifyCode, { body }),
    onSuccess: ({ token, account }) => startSession(token, account),
  });
  const submitForm = form.handleSubmit((body) => verification.mutate(body));

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => listener.remove();
  }, [onChangeEmail]);

  return (
    <>
      <ScrollArea>
        <Column padded gap={16}>
          <Text aria-live="polite">
            We sent a {resend.isSuccess ? 'new' : `${CODE_LENGTH}-digit`} code to{' '}
            <Text variant="strong">{email}</Text>.
          </Text>
          <FormTextField
            control={form.control}
            name="code"
            label="Code"
            variant="largeFigure"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={() => submitForm()}
            error={describeError(verification.error)}
          />
          <Row spread>
            <Button
              variant="link"
              label="Send a new code"
              isBusy={resend.isPending}
              onPress={() => resend.mutate({ email })}
            />
            <Button variant="link" label="Change email" onPress={onChangeEmail} />
          </Row>
          <ErrorText message={describeError(resend.error)} />
        </Column>
      </ScrollArea>
      <Footer>
        <Button
          variant="primary"
          label="Sign in"
          isBusy={verification.isPending}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}

export function SignInScreen() {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <Screen kind="root" title="Sign in or sign up">
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailStep
          email={email}
          onSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
        />
      )}
    </Screen>
  );
}
