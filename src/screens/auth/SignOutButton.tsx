import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { signOut } from '../../session/lifecycle';

export function SignOutButton(): ReactNode {
  return (
    <Button variant="secondary" destructive icon="logout" label="Sign out" onPress={signOut} />
  );
}
