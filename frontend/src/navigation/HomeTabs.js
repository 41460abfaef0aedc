import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import TabBar from '../components/layout/TabBar';
import DiscoverScreen from '../screens/DiscoverScreen';
import DrivesScreen from '../screens/DrivesScreen';
import EventsScreen from '../screens/EventsScreen';
import MeScreen from '../screens/MeScreen';
import PlanScreen from '../screens/PlanScreen';

const Tab = createBottomTabNavigator();

export default function HomeTabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Drives"
        component={DrivesScreen}
        options={{ title: t('tabs.drives'), icon: 'steering' }}
      />
      <Tab.Screen
        name="Plan"
        component={PlanScreen}
        options={{ title: t('tabs.plan'), icon: 'map-marker-path' }}
      />
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={{ title: t('tabs.discover'), icon: 'compass-outline' }}
      />
      <Tab.Screen
        name="Events"
        component={EventsScreen}
        options={{ title: t('tabs.events'), icon: 'calendar-blank-outline' }}
      />
      <Tab.Screen
        name="Me"
        component={MeScreen}
        options={{ title: t('tabs.me'), icon: 'account-outline' }}
      />
    </Tab.Navigator>
  );
}
