import { useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import { displayName } from '../../app.json';
import { Button } from '../components/Button';
import { Field } from '../components/form/Field';
import type { InputHandle } from '../components/form/Input';
import { SaveError } from '../components/form/SaveError';
import { useProblems } from '../components/form/useProblems';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Band } from '../components/layout/Band';
import { Row } from '../components/layout/Row';
import { Screen } from '../components/layout/Screen';
import { ScrollArea } from '../components/layout/ScrollArea';
import { useBackButton } from '../components/layout/useBackButton';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { signIn, type SignInProblem } from '../store/commands/session';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { renewalCancelled } from '../store/slices/session';
import { useMessages } from '../utils/i18n';
import { LanguageChoice } from './shared/LanguageChoice';
import { StorageNotices } from './shared/notices';
import { problemText } from './shared/useProblemText';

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
  const [problem, setProblem] = useState<SignInProblem>();
  const email = useRef<InputHandle>(null);
  const password = useRef<InputHandle>(null);

  const errors = {
    companyCode: form.companyCode.trim() ? undefined : t.signIn.missing.companyCode,
    email: form.email.trim() ? undefined : t.signIn.missing.email,
    password: form.password ? undefined : t.signIn.missing.password,
  };
  const problems = useProblems(errors);
  const problemWords =
    typeof problem === 'string' ? t.signIn[problem] : problem && problemText(t, problem);
  const isMistyped = problem === 'wrongCredentials';
  const cancel = ended === 'renewing' ? () => dispatch(renewalCancelled()) : undefined;
  // Back must not reach the screen that sign-in covers, and close its form.
  useBackButton(cancel ?? (() => BackHandler.exitApp()));

  async function submit() {
    if (busy) return;
    if (Object.values(errors).some(Boolean)) return problems.show();
    Keyboard.dismiss();
    setBusy(true);
    setProblem(undefined);
    setProblem((await dispatch(signIn(form))) ?? undefined);
    setBusy(false);
  }

  const field = (name: keyof typeof form) => ({
    ...problems.of(name),
    label: t.signIn[name],
    value: form[name],
    onChangeText(text: string) {
      setForm((typed) => ({ ...typed, [name]: text }));
      // The refusal was of what had been typed before.
      if (isMistyped) setProblem(undefined);
    },
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    submitBehavior: 'submit' as const,
  });

  return (
    <Screen
      title={displayName}
      footer={
        <>
          <SaveError message={isMistyped ? undefined : problemWords} />
          <Row>
            {cancel && (
              <Button
                kind="secondary"
                label={t.common.cancel}
                onPress={cancel}
                style={styles.cancel}
              />
            )}
            <Button label={t.signIn.title} busy={busy} onPress={submit} />
          </Row>
        </>
      }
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
        {ended && problem !== 'disabled' && (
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
          {...(isMistyped && { error: problemWords, attention: true })}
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
        <LanguageChoice />
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({ cancel: { flexGrow: 1 } });
