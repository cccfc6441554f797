import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components/design-system';
import { useBagCount } from '../hooks/useBag';
import { useBagRejectionSnackbar } from '../hooks/useBagRejections';
import { YouScreen } from '../screens/account/YouScreen';
import { BagScreen } from '../screens/bag/BagScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import type { ParentTabParamList } from '../types/navigation';
import { useCheckoutRedirect } from './useCheckoutRedirect';
import { useFirstChildRedirect } from './useFirstChildRedirect';

const Tab = createBottomTabNavigator<ParentTabParamList>();

const TABS = [
  { name: 'Home', key: 'home', icon: House, component: HomeScreen },
  { name: 'Bag', key: 'bag', icon: ShoppingBag, component: BagScreen },
  { name: 'Orders', key: 'orders', icon: Package, component: OrdersScreen },
  { name: 'You', key: 'you', icon: UserRound, component: YouScreen },
] as const;

export function ParentTabs() {
  useFirstChildRedirect();
  useCheckoutRedirect();
  useBagRejectionSnackbar();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <ParentTabBar {...props} />}
    >
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

function ParentTabBar({ navigation, state }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bagCount = useBagCount();

  function selectTab(index: number) {
    const route = state.routes[index];
    if (route) {
      // useScrollToTop listens for this event.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(route.name);
    }
  }

  return (
    <TabBar
      items={TABS.map(({ key, icon }) => ({
        key,
        icon,
        label: t(`common.tabs.${key}`),
        badgeCount: key === 'bag' ? bagCount : undefined,
        testID: `tab-${key}`,
      }))}
      activeIndex={state.index}
      onSelect={selectTab}
    />
  );
}
