import { type ReactNode, useRef } from 'react';

import { useChangePassword } from '../../api/accounts';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/PasswordField';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TextFieldHandle } from '../../components/TextField';
import { showSuccessToast } from '../../components/toast';
import type { StackScreenProps } from '../../navigation/routes';
import { CURRENT_PASSWORD_RULE, NEW_PASSWORD_RULE, PASSWORD_HINT } from '../auth/fieldRules';
import { FormIntroduction } from '../auth/FormIntroduction';
import { useAccountForm } from '../auth/useAccountForm';
import { FormScrollView } from '../common/FormScrollView';
import { Screen } from '../common/Screen';

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<'ChangePassword'>): ReactNode {
  const newPasswordField = useRef<TextFieldHandle>(null);
  const form = useAccountForm({
    write: useChangePassword(),
    initialValues: { currentPassword: '', newPassword: '' },
    rules: { currentPassword: CURRENT_PASSWORD_RULE, newPassword: NEW_PASSWORD_RULE },
    onSuccess: () => {
      showSuccessToast({ title: 'Password changed', detail: 'Your other devices are signed out.' });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen header={<ScreenHeader title="Change password" onBack={navigation.goBack} />}>
      <FormScrollView>
        <FormIntroduction
          text="You stay signed in on this phone. Your other devices are signed out."
          failure={form.failure}
        />
        <PasswordField
          {...form.getFieldProps('currentPassword')}
          label="Current password"
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordField.current?.focus()}
        />
        <PasswordField
          {...form.getFieldProps('newPassword')}
          ref={newPasswordField}
          label="New password"
          icon="key-outline"
          hint={PASSWORD_HINT}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
        <Button label="Save password" loading={form.isPending} onPress={form.submit} />
      </FormScrollView>
    </Screen>
  );
}
