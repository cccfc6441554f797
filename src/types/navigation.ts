import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OccasionId } from '../store/api/generated';

export type ParentTabParamList = {
  Home: undefined;
  Bag: undefined;
  Orders: undefined;
  You: undefined;
};

export type RiderStackParamList = {
  RiderToday: undefined;
  TrialRun: { bookingId: string };
};

export type RootStackParamList = {
  Welcome: undefined;
  Phone: undefined;
  Code: { phone: string; resendAfterSeconds: number };
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<ParentTabParamList> | undefined;
  Children: undefined;
  ChildForm: { childId?: string } | undefined;
  Occasion: { occasionId: OccasionId };
  /** `title` and `image` come from the card, so the screen opens before its request ends. */
  Look: { lookId: string; childId: string; title: string; image: string };
  Addresses: undefined;
  AddressForm: { addressId?: string } | undefined;
  BookTrial: undefined;
  BookingDetail: { bookingId: string };
  FitFeedback: { bookingId: string };
  Scan: { bookingId: string };
  Pay: { bookingId: string; paymentRequestId: string };
  Receipt: { bookingId: string };
  Rewards: undefined;
  Referrals: undefined;
  Help: { bookingId?: string } | undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;

  Rider: NavigatorScreenParams<RiderStackParamList> | undefined;
};

/** Omits the tabs, which are reached through their navigator: `popTo('Tabs', { screen: 'Bag' })`. */
export type StackParamList = RootStackParamList & RiderStackParamList;

export type ScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends StackParamList {}
  }
}
