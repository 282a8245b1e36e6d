import { useNavigation } from '@react-navigation/native';

/** Returns a function that shows a project in the Projects tab, closing any screens above the tabs. */
export function useOpenProject(): (projectId: string) => void {
  const navigation = useNavigation();
  return (projectId) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Projects', params: { screen: 'Project', params: { projectId }, initial: false } },
      { pop: true },
    );
}
