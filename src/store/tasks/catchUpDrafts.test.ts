import { getSuccessorId } from '@daymark/domain';
import { buildRepeatRule, buildTask } from '@daymark/domain/testing';

import { RecordTable } from '../../sync/recordTable';
import { draftCatchUps } from './catchUpDrafts';

const COMPLETED_AT = '2027-01-27T12:00:00.000Z';
const weeklyTask = buildTask({ deadline: '2027-01-11', repeat: buildRepeatRule({ freq: 'weekly' }) });

it('moves an overdue successor to its first occurrence from today on', () => {
  const drafts = draftCatchUps([weeklyTask], COMPLETED_AT, new RecordTable());

  expect(drafts).toMatchObject([{ entityId: getSuccessorId(weeklyTask.id), payload: { deadline: '2027-02-01' } }]);
});

it('leaves the successor of an earlier completion unchanged', () => {
  const records = new RecordTable();
  const successor = buildTask({ id: getSuccessorId(weeklyTask.id), deadline: '2027-01-18', completedAt: COMPLETED_AT });
  records.setRecord('task', successor.id, successor);

  expect(draftCatchUps([weeklyTask], COMPLETED_AT, records)).toEqual([]);
});
