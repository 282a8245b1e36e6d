import type { ParamListBase, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';

export interface ScreenProps<ParamList extends ParamListBase, Name extends keyof ParamList> {
  route: RouteProp<ParamList, Name>;
}

/** The screens that one area adds to a navigator, by route name. */
export type RouteTable<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: {
    component: FunctionComponent<ScreenProps<ParamList, Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** A full screen that slides up, and that a downward swipe from the top dismisses on iOS. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 280,
  fullScreenGestureEnabled: true,
  gestureDirection: 'vertical',
  gestureResponseDistance: { bottom: 120 },
};

/** A screen that draws its own backdrop over the previous one. */
export const TRANSPARENT_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 160,
  contentStyle: { backgroundColor: 'transparent' },
};
