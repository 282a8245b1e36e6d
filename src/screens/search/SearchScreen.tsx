import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsRow } from '../../components/SettingsRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import { usePreference } from '../../hooks/usePreference';
import { useHasLoaded } from '../../store/hooks';
import { useSearch } from '../../store/search/useSearch';
import { sizes, spacing } from '../../theme';
import { createResultItems } from './resultItems';
import { SearchResultRow } from './SearchResultRow';

const PAGE_SIZE = 50;
const RECENT_QUERY_COUNT = 8;
const MAX_QUERY_LENGTH = 200;

export function SearchScreen() {
  const navigation = useNavigation();
  const hasLoaded = useHasLoaded();
  const [typedQuery, setTypedQuery] = useState('');
  const [taskLimit, setTaskLimit] = useState(PAGE_SIZE);
  const [recentQueries, setRecentQueries] = usePreference<string[]>('recentSearches', []);
  const query = useDeferredValue(typedQuery.trim());
  const { results, isBuilding } = useSearch(query, taskLimit);

  function changeQuery(text: string) {
    setTypedQuery(text);
    setTaskLimit(PAGE_SIZE);
  }

  function rememberQuery() {
    const newQuery = typedQuery.trim();
    if (newQuery === '') return;
    const otherQueries = recentQueries.filter((recent) => recent.toLowerCase() !== newQuery.toLowerCase());
    setRecentQueries([newQuery, ...otherQueries].slice(0, RECENT_QUERY_COUNT));
  }

  function loadMoreTasks() {
    if (results.tasks.length === taskLimit) setTaskLimit(taskLimit + PAGE_SIZE);
  }

  function renderEmptyState() {
    if (query !== '') {
      if (isBuilding || !hasLoaded) return <SkeletonRows rowCount={3} />;
      const action = { label: 'Add it as a task', onPress: () => navigation.navigate('QuickAdd', { text: query }) };
      return <EmptyState icon="search" title="No results" message={`Nothing matches “${query}”.`} action={action} />;
    }
    if (recentQueries.length === 0) {
      return (
        <EmptyState
          icon="search"
          title="Find anything"
          message="Search task names, notes, checklists, comments, projects and categories."
        />
      );
    }
    return (
      <Card header={{ title: 'Recent', action: { label: 'Clear', onPress: () => setRecentQueries([]) } }}>
        {recentQueries.map((recent) => (
          <SettingsRow
            key={recent}
            label={recent}
            icon="time-outline"
            hasChevron={false}
            onPress={() => changeQuery(recent)}
          />
        ))}
      </Card>
    );
  }

  const searchField = (
    <TextField
      label="Search"
      isLabelHidden
      icon="search"
      placeholder="Tasks, notes, comments…"
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_QUERY_LENGTH}
      value={typedQuery}
      onChangeText={changeQuery}
      onSubmitEditing={rememberQuery}
      trailing={
        typedQuery !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            color="textTertiary"
            onPress={() => changeQuery('')}
          />
        )
      }
      style={styles.field}
    />
  );

  return (
    <Screen title="Search" layout="list">
      <ScreenList
        header={searchField}
        data={createResultItems(results)}
        keyExtractor={(item) => item.record.id}
        getItemType={(item) => item.kind}
        keyboardDismissMode="on-drag"
        onEndReached={loadMoreTasks}
        // The wrapper keeps the empty state at the top, above the keyboard.
        ListEmptyComponent={<View>{renderEmptyState()}</View>}
        renderItem={({ item }) => (
          <CardSlice isFirst={item.header !== undefined} isLast={item.isLast}>
            {item.header && <SectionHeader {...item.header} />}
            <SearchResultRow result={item} prefixes={results.prefixes} onOpen={rememberQuery} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { marginHorizontal: sizes.cardMargin, marginBottom: spacing.md } });
