import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStaff } from '../api/staffContext';
import type { Permission } from '../api/types';
import { Icon, type IconName } from '../components/Icon';
import { AccessScreen } from '../screens/access/AccessScreen';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MembersScreen } from '../screens/members/MembersScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { colors, fonts, sizes } from '../theme';
import type { TabParams } from './routes';

interface TabDefinition {
  name: keyof TabParams;
  screen: ComponentType;
  icon: IconName;
  permission?: Permission;
}

const TABS: TabDefinition[] = [
  { name: 'Home', screen: HomeScreen, icon: 'home-variant-outline' },
  {
    name: 'Schedule',
    screen: ScheduleScreen,
    icon: 'calendar-blank-outline',
    permission: 'schedule.view',
  },
  {
    name: 'Members',
    screen: MembersScreen,
    icon: 'account-group-outline',
    permission: 'members.view',
  },
  {
    name: 'Bookings',
    screen: BookingsScreen,
    icon: 'bookmark-check-outline',
    permission: 'bookings.view',
  },
  { name: 'Access', screen: AccessScreen, icon: 'door', permission: 'access.view' },
];

const Tab = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  const { hasPermission } = useStaff();
  const insets = useSafeAreaInsets();
  const allowedTabs = TABS.filter(({ permission }) => !permission || hasPermission(permission));
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.tertiary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      }}
    >
      {allowedTabs.map(({ name, screen, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'accent' : 'tertiary'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.medium, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
});
