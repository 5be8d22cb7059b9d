import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import { ErrorBoundary } from '@/components/ui';
import { navigatorTheme, sizes, useLayout } from '@/theme';

import type { RouteName } from './routes';
import { screenComponents } from './screenComponents';
import { SectionBar } from './SectionBar';
import { SECTION_ROUTE_NAMES } from './sections';

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

/** Every stack has every screen, so a link opens in place and Back returns to where it was. */
function SectionStack({ initialRouteName }: { initialRouteName: RouteName }) {
  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        gestureResponseDistance: sizes.swipeBackEdge,
      }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {Object.entries(screenComponents).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function LabNavigator() {
  const { isPortraitPhone } = useLayout();
  const tabBarPosition = isPortraitPhone ? 'bottom' : 'left';
  return (
    <NavigationContainer theme={navigatorTheme}>
      <Tab.Navigator
        tabBar={(props) => <SectionBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition }}
      >
        {SECTION_ROUTE_NAMES.map((routeName) => (
          <Tab.Screen key={routeName} name={`${routeName}Tab`}>
            {() => <SectionStack initialRouteName={routeName} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
