import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Stock } from '@tankside/domain/model';

import { TabBar } from '@/components/ui';
import { GenealogyTree } from '@/features/genealogy';
import type { StockTabName } from '@/navigation/routes/stockRoutes';

import { HistoryTab } from './HistoryTab';
import { OverviewTab } from './OverviewTab';
import { TabFrame } from './TabFrame';
import { TanksTab } from './TanksTab';

const Tab = createBottomTabNavigator<Record<StockTabName, undefined>>();

const TABS = [
  { name: 'Overview', icon: 'information-circle', Content: OverviewTab },
  { name: 'Tanks', icon: 'grid', Content: TanksTab },
  { name: 'Genealogy', icon: 'git-network', Content: GenealogyTab },
  { name: 'History', icon: 'time', Content: HistoryTab },
] as const;

function GenealogyTab({ stock }: { stock: Stock }) {
  return (
    <TabFrame stock={stock} layout="fixed">
      <GenealogyTree stockId={stock.id} />
    </TabFrame>
  );
}

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  const tabs = TABS.map(({ name, icon }, index) => {
    const isSelected = index === state.index;
    return {
      label: name,
      icon: isSelected ? icon : (`${icon}-outline` as const),
      isSelected,
      onPress: () => navigation.navigate(name),
    };
  });
  return <TabBar tabs={tabs} />;
}

export function StockTabs({ stock, initialTab }: { stock: Stock; initialTab: StockTabName }) {
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, Content }) => (
        <Tab.Screen key={name} name={name}>
          {() => <Content stock={stock} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
