import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';

export const Stack = createNativeStackNavigator();

/** From iOS 26, a right swipe anywhere goes back by default, which would take over a task row's swipe. */
export const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };

interface RouteDefinition {
  component: FunctionComponent<never>;
  options?: NativeStackNavigationOptions;
}

/** iOS applies Reduce Motion only to its default transition, so a custom one becomes a fade. */
function reduceMotion(options: RouteDefinition['options']): RouteDefinition['options'] {
  return options?.animation ? { ...options, animation: 'fade' } : options;
}

/** Each `RouteTable` has checked its components against its params already. */
export function renderStackScreens(routes: Record<string, RouteDefinition>, isMotionReduced = false) {
  return Object.entries(routes).map(([name, { component, options }]) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component as FunctionComponent}
      options={isMotionReduced ? reduceMotion(options) : options}
    />
  ));
}
