import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError, ERROR_MESSAGES } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import { useWrite } from '../../api/useWrite';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import type { TextFieldHandle } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { StackScreenProps } from '../../navigation/routes';
import { signIn } from '../../session/lifecycle';
import { useConnectivityStore } from '../../store/connectivity';
import { useSessionStore } from '../../store/session';
import { spacing } from '../../theme';
import { FormScrollView } from '../common/FormScrollView';
import { Screen } from '../common/Screen';

function SignInNotice({ error }: { error: ApiError | null }): ReactNode {
  const isOffline = useConnectivityStore((state) => state.isOffline);
  const signOutReason = useSessionStore((state) => state.signOutReason);
  if (isOffline || error?.code === 'no_response') {
    return (
      <Notice
        tone="warning"
        icon="wifi-off"
        title={ERROR_MESSAGES.offline.title}
        detail="Check your connection to sign in."
      />
    );
  }
  if (error && error.code !== 'offline') {
    return <Notice tone="danger" icon="shield-alert-outline" {...describeError(error)} />;
  }
  if (signOutReason === 'notApproved') {
    return (
      <Notice tone="danger" icon="shield-alert-outline" {...ERROR_MESSAGES.account_not_approved} />
    );
  }
  if (signOutReason === 'expired') {
    return <Notice tone="info" icon="clock-outline" {...ERROR_MESSAGES.invalid_session} />;
  }
  return null;
}

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactNode {
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const passwordField = useRef<TextFieldHandle>(null);
  const isNarrow = useIsNarrow();
  const write = useWrite({ send: signIn });

  const submit = async (): Promise<void> => {
    setIsSubmitted(true);
    if (!email.trim() || !password) return;
    const result = await write.run({ email, password }, { describe: () => null });
    if (!result.ok) setError(result.error);
  };

  return (
    <Screen>
      <FormScrollView contentStyle={styles.content}>
        <View style={[styles.introduction, !isNarrow && styles.topMargin]}>
          <Logo />
          <AppText variant="title" role="heading" style={styles.title}>
            Sign in to Frontrack
          </AppText>
          <AppText color="secondary">For approved club staff.</AppText>
        </View>
        <SignInNotice error={error} />
        <EmailField
          value={email}
          onChangeText={setEmail}
          error={isSubmitted && !email.trim() ? 'Enter your email.' : null}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <View>
          <PasswordField
            ref={passwordField}
            label="Password"
            value={password}
            onChangeText={setPassword}
            error={isSubmitted && !password ? 'Enter your password.' : null}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <TextLink
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', { email })}
            style={styles.forgotPassword}
          />
          <Button label="Sign in" loading={write.isPending} onPress={submit} />
        </View>
        <View style={styles.footer}>
          <AppText variant="detail" color="secondary">
            New to the team?
          </AppText>
          <TextLink label="Request access" onPress={() => navigation.navigate('RequestAccess')} />
        </View>
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
  topMargin: { marginTop: 52 },
  title: { marginTop: spacing.lg },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: 'auto',
    marginBottom: -spacing.xl,
  },
});
