import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { formatCount } from '../../format';
import { useRejectedChanges } from '../../store/hooks';
import { groupRejectedChanges, type RejectedGroup } from '../../store/rejectedChanges/groupRejectedChanges';
import type { RejectedChange } from '../../store/workspace';
import { ChangeRow, GroupActionsRow, GroupHeaderRow } from './RejectedGroupRows';
import { useRejectedGroupActions } from './useRejectedGroupActions';

const COLLAPSED_CHANGE_COUNT = 3;

type Row = { key: string; group: RejectedGroup } & (
  { type: 'header' } | { type: 'change'; change: RejectedChange } | { type: 'actions'; hiddenCount: number }
);

function createRows(group: RejectedGroup, isExpanded: boolean): Row[] {
  const changes = isExpanded ? group.changes : group.changes.slice(0, COLLAPSED_CHANGE_COUNT);
  return [
    { type: 'header', key: `header-${group.id}`, group },
    ...changes.map((change): Row => ({ type: 'change', key: `change-${change.id}`, group, change })),
    { type: 'actions', key: `actions-${group.id}`, group, hiddenCount: group.changes.length - changes.length },
  ];
}

export function RejectedChangesScreen() {
  const navigation = useNavigation();
  const changes = useRejectedChanges();
  const actions = useRejectedGroupActions();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const rows = useMemo(
    () => groupRejectedChanges(changes).flatMap((group) => createRows(group, expandedIds.includes(group.id))),
    [changes, expandedIds],
  );

  function renderRow({ item: row }: { item: Row }) {
    return (
      <CardSlice isFirst={row.type === 'header'} isLast={row.type === 'actions'}>
        {row.type === 'header' && <GroupHeaderRow group={row.group} />}
        {row.type === 'change' && <ChangeRow change={row.change} group={row.group} />}
        {row.type === 'actions' && (
          <GroupActionsRow
            group={row.group}
            actions={actions}
            hiddenCount={row.hiddenCount}
            onExpand={() => setExpandedIds([...expandedIds, row.group.id])}
          />
        )}
      </CardSlice>
    );
  }

  if (changes.length === 0) {
    return (
      <Screen title="Couldn’t sync" layout="list">
        <ScreenScrollView>
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing left to sort out"
            message="If a change can’t be saved to your account, it waits here with everything you typed."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title="Couldn’t sync"
      subtitle={`${formatCount(changes.length, 'change')} kept on this phone`}
      layout="list"
    >
      <ScreenList data={rows} renderItem={renderRow} keyExtractor={(row) => row.key} getItemType={(row) => row.type} />
    </Screen>
  );
}
