import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export const Stack = createNativeStackNavigator();

interface RouteDefinition {
  component: ComponentType<never> | ((props: never) => unknown);
  options?: NativeStackNavigationOptions;
}

/** Each `RouteTable` has checked its components against its params already. */
export function renderStackScreens(routes: Record<string, RouteDefinition>) {
  return Object.entries(routes).map(([name, { component, options }]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
  ));
}
