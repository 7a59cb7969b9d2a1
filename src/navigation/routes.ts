import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Schedule: undefined;
  Members: undefined;
  Bookings: undefined;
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
  Tours: { date?: string } | undefined;
  TourResults: undefined;
  MemberProfile: { memberId: string };
  MemberNotes: { memberId: string };
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
