import type { ReactNode } from 'react';

import { QueryState } from '../common/QueryState';
import { Screen } from '../common/Screen';
import type { ScreenQuery } from '../common/screenQueries';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SignOutButton } from './SignOutButton';

/** Shown when a session was restored without its cached profile. */
export function ProfileLoadingScreen({ query }: { query: ScreenQuery }): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <QueryState query={query} subject="your profile">
          {() => null}
        </QueryState>
        {query.error && <SignOutButton />}
      </ScreenScrollView>
    </Screen>
  );
}
