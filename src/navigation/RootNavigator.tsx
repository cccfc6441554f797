import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { PhoneScreen } from '../screens/auth/PhoneScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BookTrialScreen } from '../screens/booking/BookTrialScreen';
import { LookScreen } from '../screens/catalog/LookScreen';
import { OccasionScreen } from '../screens/catalog/OccasionScreen';
import { ChildFormScreen } from '../screens/children/ChildFormScreen';
import { ChildrenScreen } from '../screens/children/ChildrenScreen';
import { FitFeedbackScreen } from '../screens/fit/FitFeedbackScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { BookingDetailScreen } from '../screens/orders/BookingDetailScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { PayScreen } from '../screens/payment/PayScreen';
import { ReceiptScreen } from '../screens/payment/ReceiptScreen';
import { ScanScreen } from '../screens/payment/ScanScreen';
import { ReferralsScreen } from '../screens/referrals/ReferralsScreen';
import { RewardsScreen } from '../screens/rewards/RewardsScreen';
import { useGetProfileQuery, type ProfileResponse } from '../store/api';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/session';
import type { RootStackParamList } from '../types/navigation';
import { ParentTabs } from './ParentTabs';
import { RiderStack } from './RiderStack';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signInScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Phone" component={PhoneScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const parentScreens = (
  <>
    <Stack.Screen name="Tabs" component={ParentTabs} />
    <Stack.Screen name="Children" component={ChildrenScreen} />
    <Stack.Screen name="ChildForm" component={ChildFormScreen} />
    <Stack.Screen name="Occasion" component={OccasionScreen} />
    <Stack.Screen
      name="Look"
      component={LookScreen}
      // From iOS 26, a swipe anywhere goes back by default, which competes with the carousel.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="AddressForm" component={AddressFormScreen} />
    <Stack.Screen name="BookTrial" component={BookTrialScreen} />
    <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
    <Stack.Screen name="FitFeedback" component={FitFeedbackScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="Pay" component={PayScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="Rewards" component={RewardsScreen} />
    <Stack.Screen name="Referrals" component={ReferralsScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

/** The navigator drops the routes of the previous set, so "back" never returns into a finished sign-in. */
function getScreens(profile: ProfileResponse | undefined): ReactElement {
  if (!profile) {
    return signInScreens;
  }
  if (profile.role === 'rider') {
    return <Stack.Screen name="Rider" component={RiderStack} />;
  }
  if (!profile.is_onboarded) {
    return <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
  }
  return parentScreens;
}

export function RootNavigator() {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const profileQuery = useGetProfileQuery(undefined, { skip: !isSignedIn });
  const profile = profileQuery.currentData;

  if (isSignedIn && !profile) {
    return <LaunchScreen profileQuery={profileQuery} />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {getScreens(profile)}
    </Stack.Navigator>
  );
}
