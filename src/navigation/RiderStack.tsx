import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RiderTodayScreen } from '../screens/rider/RiderTodayScreen';
import { TrialRunScreen } from '../screens/rider/TrialRunScreen';
import type { RiderStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RiderStackParamList>();

export function RiderStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="RiderToday" component={RiderTodayScreen} />
      <Stack.Screen name="TrialRun" component={TrialRunScreen} />
    </Stack.Navigator>
  );
}
