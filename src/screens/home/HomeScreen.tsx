import type { ReactNode } from 'react';

import { useStaff } from '../../api/staffContext';
import { QuickUnlockCard } from '../access/QuickUnlockCard';
import { RecentDoorActivity } from '../access/RecentDoorActivity';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { NextTourCard } from '../tours/NextTourCard';
import { HomeHeader } from './HomeHeader';
import { NextOnSchedule } from './NextOnSchedule';
import { TodayCounts } from './TodayCounts';

export function HomeScreen(): ReactNode {
  const { hasPermission } = useStaff();
  const hasDoorSection = hasPermission('doors.unlock') || hasPermission('access.view');
  return (
    <Screen header={<HomeHeader />}>
      <ScreenScrollView>
        <TodayCounts />
        {hasPermission('tours.view') && <NextTourCard />}
        {hasPermission('doors.unlock') && <QuickUnlockCard />}
        {hasPermission('access.view') && <RecentDoorActivity />}
        {!hasDoorSection && hasPermission('schedule.view') && <NextOnSchedule />}
      </ScreenScrollView>
    </Screen>
  );
}
