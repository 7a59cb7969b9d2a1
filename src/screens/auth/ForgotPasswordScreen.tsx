import { type ReactNode, useState } from 'react';

import { useRequestPasswordReset } from '../../api/accounts';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { FormScrollView } from '../common/FormScrollView';
import { Screen } from '../common/Screen';
import { EMAIL_RULE } from './fieldRules';
import { FormIntroduction } from './FormIntroduction';
import { LinkSentView } from './LinkSentView';
import { useAccountForm } from './useAccountForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<'ForgotPassword'>): ReactNode {
  const [isSent, setIsSent] = useState(false);
  const form = useAccountForm({
    write: useRequestPasswordReset(),
    initialValues: { email: route.params.email },
    rules: { email: EMAIL_RULE },
    onSuccess: () => setIsSent(true),
  });

  return (
    <Screen header={<ScreenHeader title="Forgot password" onBack={navigation.goBack} />}>
      {isSent ? (
        <LinkSentView
          detail={`If ${form.values.email.trim()} has an account, a link to set a new password is on its way. It works once, for 1 hour.`}
          onDone={navigation.goBack}
          onEdit={() => setIsSent(false)}
        />
      ) : (
        <FormScrollView>
          <FormIntroduction
            text="We’ll email you a link to set a new password. Nothing changes until you use it."
            failure={form.failure}
          />
          <EmailField
            {...form.getFieldProps('email')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <Button label="Send link" loading={form.isPending} onPress={form.submit} />
        </FormScrollView>
      )}
    </Screen>
  );
}
