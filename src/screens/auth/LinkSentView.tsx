import { type ReactNode, useEffect } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { playSuccessHaptics } from '../../components/toast';
import { useAnnouncement } from '../../components/useAnnouncement';
import { ScreenScrollView } from '../common/ScreenScrollView';

const TITLE = 'Check your email';

interface LinkSentViewProps {
  detail: string;
  onDone: () => void;
  onEdit: () => void;
}

export function LinkSentView({ detail, onDone, onEdit }: LinkSentViewProps): ReactNode {
  useAnnouncement(TITLE);
  useEffect(() => playSuccessHaptics(), []);

  return (
    <ScreenScrollView>
      <EmptyState icon="email-check-outline" title={TITLE} detail={detail} />
      <Button label="Back to sign-in" onPress={onDone} />
      <Button variant="plain" label="Didn’t get it? Try again" onPress={onEdit} />
    </ScreenScrollView>
  );
}
