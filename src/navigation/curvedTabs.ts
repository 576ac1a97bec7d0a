import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { CurvedBottomBar } from 'react-native-curved-bottom-bar';

// The library's own types were written for React Navigation 6 and do not resolve under 7.

export type GuardTab = 'GuardHome' | 'MyTimesheet';

export interface CurvedTabProps {
  routeName: GuardTab;
  selectedTab: GuardTab;
  navigate: (name: GuardTab) => void;
}

export const CurvedTabs = CurvedBottomBar as unknown as {
  Navigator: ComponentType<{
    initialRouteName: GuardTab;
    width: number;
    height: number;
    circleWidth: number;
    bgColor: string;
    borderColor: string;
    borderWidth: number;
    screenOptions: BottomTabNavigationOptions;
    renderCircle: () => ReactElement;
    tabBar: (tab: CurvedTabProps) => ReactElement;
    children: ReactElement[];
  }>;
  Screen: ComponentType<{
    name: GuardTab;
    position: 'LEFT' | 'RIGHT';
    component: ComponentType;
    options: BottomTabNavigationOptions;
  }>;
};
