import type { MemberRole } from '@cordon/contract/accounts/member';
import type { ComponentType, ReactElement } from 'react';
import type { TabName } from './routes';

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useChats } from '@/hooks/chat';
import { groupOffers, useOffers } from '@/hooks/marketplace';
import { useMember } from '@/hooks/useMember';
import { ChatsScreen } from '@/screens/Chats';
import { ContractorTodayScreen } from '@/screens/ContractorToday';
import { DeploymentsScreen } from '@/screens/Deployments';
import { DirectoryScreen } from '@/screens/Directory';
import { MarketplaceScreen } from '@/screens/Marketplace';
import { OffersScreen } from '@/screens/Offers';
import { OperatorJobsScreen } from '@/screens/OperatorJobs';
import { OperatorTodayScreen } from '@/screens/OperatorToday';
import { ProfileScreen } from '@/screens/Profile';

import { containCrash } from './containCrash';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TABS: Record<MemberRole, Partial<Record<TabName, ComponentType>>> = {
  contractor: {
    Today: ContractorTodayScreen,
    Jobs: MarketplaceScreen,
    Offers: OffersScreen,
    Chat: ChatsScreen,
    Profile: ProfileScreen,
  },
  operator: {
    Today: OperatorTodayScreen,
    Jobs: OperatorJobsScreen,
    Directory: DirectoryScreen,
    Chat: ChatsScreen,
    Profile: ProfileScreen,
  },
  viewer: { Deployments: DeploymentsScreen, Profile: ProfileScreen },
};

export function Tabs(): ReactElement {
  const { role } = useMember();
  const waiting: Record<string, number | undefined> = {
    Chat: useChats().data?.filter(({ unread }) => unread > 0).length,
    Offers: groupOffers(useOffers().data ?? []).length,
  };
  return (
    <Tab.Navigator
      screenLayout={containCrash}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TABS[role]).map(([name, component]) => (
        <Tab.Screen
          component={component}
          key={name}
          name={name}
          options={{ tabBarBadge: waiting[name] }}
        />
      ))}
    </Tab.Navigator>
  );
}
