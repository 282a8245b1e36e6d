import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { type QuickAddDefaults, SetQuickAddDefaultsContext } from '../hooks/useQuickAddDefaults';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { projectTabRoutes } from '../screens/projects/routes';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './routes';
import { SignedInEffects } from './SignedInEffects';
import { renderStackScreens, Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function ProjectsNavigator() {
  return <Stack.Navigator screenOptions={STACK_OPTIONS}>{renderStackScreens(projectTabRoutes)}</Stack.Navigator>;
}

export function TabNavigator() {
  const navigation = useNavigation();
  const quickAddDefaults = useRef<QuickAddDefaults>({});
  const setQuickAddDefaults = useCallback((defaults: QuickAddDefaults) => {
    quickAddDefaults.current = defaults;
  }, []);

  return (
    <SetQuickAddDefaultsContext value={setQuickAddDefaults}>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <TabBar {...props} onAddPress={() => navigation.navigate('QuickAdd', quickAddDefaults.current)} />
        )}
      >
        <Tab.Screen name="Inbox" component={InboxScreen} />
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Projects" component={ProjectsNavigator} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
      <SignedInEffects />
    </SetQuickAddDefaultsContext>
  );
}
