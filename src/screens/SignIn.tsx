import { useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { displayName } from '../../app.json';
import { Button } from '../components/Button';
import { Field } from '../components/form/Field';
import type { InputHandle } from '../components/form/Input';
import { useProblems } from '../components/form/useProblems';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Band } from '../components/layout/Band';
import { Screen } from '../components/layout/Screen';
import { ScrollArea } from '../components/layout/ScrollArea';
import { useBackButton } from '../components/layout/useBackButton';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { signIn, type SignInProblem } from '../store/commands/session';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useMessages } from '../utils/i18n';
import { StorageNotices } from './shared/notices';

export function SignIn() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const { account, ended } = useAppSelector((state) => state.session);
  const [form, setForm] = useState({
    companyCode: account?.companyCode ?? '',
    email: account?.email ?? '',
    password: '',
  });
  const [passwordShown, setPasswordShown] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<SignInProblem | null>(null);
  const email = useRef<InputHandle>(null);
  const password = useRef<InputHandle>(null);

  const errors = {
    companyCode: form.companyCode.trim() ? undefined : t.signIn.missing.companyCode,
    email: form.email.trim() ? undefined : t.signIn.missing.email,
    password: form.password ? undefined : t.signIn.missing.password,
  };
  const problems = useProblems(errors);
  // Back must not reach the screen that sign-in covers, and close its form.
  useBackButton(() => BackHandler.exitApp());

  async function submit() {
    if (busy) return;
    if (Object.values(errors).some(Boolean)) return problems.show();
    Keyboard.dismiss();
    setBusy(true);
    setProblem(null);
    setProblem(await dispatch(signIn(form)));
    setBusy(false);
  }

  const field = (name: keyof typeof form) => ({
    ...problems.of(name),
    label: t.signIn[name],
    value: form[name],
    onChangeText: (text: string) => setForm((typed) => ({ ...typed, [name]: text })),
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    submitBehavior: 'submit' as const,
  });

  return (
    <Screen
      title={displayName}
      footer={<Button label={t.signIn.title} busy={busy} onPress={submit} />}
    >
      <ScrollArea
        top={
          <>
            {!ended && (
              <Band>
                <Icon name="package-variant-closed-check" size={64} color="signal" />
                <Text variant="heading" color="onBrand">
                  {t.signIn.lead}
                </Text>
              </Band>
            )}
            <StorageNotices />
          </>
        }
      >
        {ended && (
          <Notice inset tone="warning">
            {t.signIn[ended]}
          </Notice>
        )}
        <Field
          {...field('companyCode')}
          enterKeyHint="next"
          onSubmitEditing={() => email.current?.focus()}
        />
        <Field
          {...field('email')}
          ref={email}
          inputMode="email"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => password.current?.focus()}
        />
        <Field
          {...field('password')}
          {...(problem && { error: t.signIn[problem], attention: true })}
          ref={password}
          secureTextEntry={!passwordShown}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
          after={
            <IconButton
              icon="eye-outline"
              color="muted"
              label={t.signIn.showPassword}
              on={passwordShown}
              onPress={() => setPasswordShown(!passwordShown)}
            />
          }
        />
      </ScrollArea>
    </Screen>
  );
}
