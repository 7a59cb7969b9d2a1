import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeError } from '../../api/errorMessages';
import type { ApiError } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';

interface FormIntroductionProps {
  text: string;
  failure: ApiError | null;
}

/** What an account form does, and why its last submission failed. */
export function FormIntroduction({ text, failure }: FormIntroductionProps): ReactNode {
  return (
    <>
      <AppText color="secondary" style={styles.text}>
        {text}
      </AppText>
      {failure && (
        <Notice
          tone={failure.isUnreachable ? 'warning' : 'danger'}
          icon={failure.isUnreachable ? 'wifi-off' : 'alert-circle-outline'}
          {...describeError(failure)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.xs },
});
