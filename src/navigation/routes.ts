import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Schemas } from '../api/types';

export type TabParams = {
  Home: undefined;
  /** Without `date`, Schedule and Bookings show today and follow the club's midnight. */
  Schedule: { date?: string; kind?: Schemas['ScheduleKind'] } | undefined;
  Members: undefined;
  Bookings: { date?: string; category?: Schemas['BookingCategory'] } | undefined;
  Access: undefined;
};

export type StackParams = {
  SignIn: undefined;
  RequestAccess: undefined;
  ForgotPassword: { email: string };

  Tabs: NavigatorScreenParams<TabParams>;
  ClubPicker: undefined;
  Settings: undefined;
  Permissions: undefined;
  ChangePassword: undefined;
  Tours: { date?: string; showFollowUps?: boolean } | undefined;
  TourSearch: undefined;
  UnresolvedTours: undefined;
  TourResults: undefined;
  MemberProfile: { memberId: string };
  MemberNotes: { memberId: string };
  AccountHistory: { memberId: string };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabNavigation<Name extends keyof TabParams> = CompositeNavigationProp<
  BottomTabNavigationProp<TabParams, Name>,
  NativeStackNavigationProp<StackParams>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
