import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useStaff } from '../api/staffContext';
import { SheetHost } from '../components/SheetHost';
import { SwitchClubScreen } from '../screens/clubs/SwitchClubScreen';
import { AccountHistoryScreen } from '../screens/members/AccountHistoryScreen';
import { MemberNotesScreen } from '../screens/members/MemberNotesScreen';
import { MemberProfileScreen } from '../screens/members/MemberProfileScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { PermissionsScreen } from '../screens/settings/PermissionsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TourResultsScreen } from '../screens/tours/TourResultsScreen';
import { TourSearchScreen } from '../screens/tours/TourSearchScreen';
import { ToursScreen } from '../screens/tours/ToursScreen';
import { UnresolvedToursScreen } from '../screens/tours/UnresolvedToursScreen';
import { MainTabs } from './MainTabs';
import { navigationTheme, Stack } from './stack';

/** A screen whose permission is lost leaves the navigator, and with it the back stack. */
export function StaffNavigator(): ReactNode {
  const { user, hasPermission } = useStaff();
  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="ClubPicker" component={SwitchClubScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          {hasPermission('tours.view') && (
            <Stack.Group>
              <Stack.Screen name="Tours" component={ToursScreen} />
              <Stack.Screen name="TourSearch" component={TourSearchScreen} />
              <Stack.Screen name="UnresolvedTours" component={UnresolvedToursScreen} />
              {user.role !== 'staff' && (
                <Stack.Screen name="TourResults" component={TourResultsScreen} />
              )}
            </Stack.Group>
          )}
          {hasPermission('members.view') && (
            <Stack.Group>
              <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
              <Stack.Screen name="MemberNotes" component={MemberNotesScreen} />
              <Stack.Screen name="AccountHistory" component={AccountHistoryScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
