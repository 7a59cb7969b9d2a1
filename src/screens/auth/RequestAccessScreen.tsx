import { type ReactNode, useRef, useState } from 'react';

import { useRequestAccess } from '../../api/accounts';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmailField } from '../../components/EmailField';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField, type TextFieldHandle } from '../../components/TextField';
import type { StackScreenProps } from '../../navigation/routes';
import { FormScrollView } from '../common/FormScrollView';
import { Screen } from '../common/Screen';
import { EMAIL_RULE, MAX_NAME_LENGTH, NAME_RULE } from './fieldRules';
import { FormIntroduction } from './FormIntroduction';
import { LinkSentView } from './LinkSentView';
import { useAccountForm } from './useAccountForm';

function NextSteps(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="email-outline" tone="info" />}
        title="1. Set a password"
        detail="From the link that we email you"
      />
      <ListRow
        leading={<IconTile icon="shield-check-outline" tone="violet" />}
        title="2. Get approved"
        detail="By your club’s administrator"
      />
      <ListRow
        leading={<IconTile icon="login" tone="success" />}
        title="3. Sign in"
        detail="We’ll email you when you can"
      />
    </RowGroup>
  );
}

export function RequestAccessScreen({ navigation }: StackScreenProps<'RequestAccess'>): ReactNode {
  const [isSent, setIsSent] = useState(false);
  const emailField = useRef<TextFieldHandle>(null);
  const form = useAccountForm({
    write: useRequestAccess(),
    initialValues: { name: '', email: '' },
    rules: { name: NAME_RULE, email: EMAIL_RULE },
    onSuccess: () => setIsSent(true),
  });

  return (
    <Screen header={<ScreenHeader title="Request access" onBack={navigation.goBack} />}>
      {isSent ? (
        <LinkSentView
          detail={`Open the link that we’re sending to ${form.values.email.trim()} and set a password within 72 hours. Your request then goes to your club’s administrator.`}
          onDone={navigation.goBack}
          onEdit={() => setIsSent(false)}
        />
      ) : (
        <FormScrollView>
          <FormIntroduction
            text="Use the name and email that your club knows you by."
            failure={form.failure}
          />
          <TextField
            {...form.getFieldProps('name')}
            label="Full name"
            icon="account-outline"
            maxLength={MAX_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => emailField.current?.focus()}
          />
          <EmailField
            {...form.getFieldProps('email')}
            ref={emailField}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <Button label="Send request" loading={form.isPending} onPress={form.submit} />
          <NextSteps />
        </FormScrollView>
      )}
    </Screen>
  );
}
