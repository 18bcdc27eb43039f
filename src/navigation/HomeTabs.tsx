import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useRole } from '../contexts/RoleContext';
import { usePushRegistration } from '../hooks/usePush';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { MessagesScreen } from '../screens/chat/MessagesScreen';
import { MyNeedsScreen } from '../screens/client/MyNeedsScreen';
import { usePushTaps } from '../screens/notifications/usePushTaps';
import { BrowseScreen } from '../screens/provider/BrowseScreen';
import { MyQuotesScreen } from '../screens/provider/MyQuotesScreen';
import { TabBar } from './TabBar';
import type { ScreenProps, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** The first two tabs depend on the role. Messages and Profile are common to both. */
export function HomeTabs({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { role } = useRole();
  usePushRegistration();
  usePushTaps();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {role === 'client' ? (
        <>
          <Tab.Screen name="MyNeeds" component={MyNeedsScreen} />
          <Tab.Screen
            name="Post"
            listeners={{
              // The form opens above the tabs, so this tab has no content and is never selected.
              tabPress: (event) => {
                event.preventDefault();
                navigation.navigate('PostNeed');
              },
            }}
          >
            {() => null}
          </Tab.Screen>
        </>
      ) : (
        <>
          <Tab.Screen name="Browse" component={BrowseScreen} />
          <Tab.Screen name="MyQuotes" component={MyQuotesScreen} />
        </>
      )}
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
