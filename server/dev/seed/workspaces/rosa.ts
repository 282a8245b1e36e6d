import type { SeedTask, SeedUserKey, SeedWorkspace } from '../definitions';

const COLLEAGUES = ['tariq', 'june', 'anders', 'bea', 'chidi', 'dana', 'emil', 'hana'] as const;
const ASSIGNEES: SeedUserKey[] = ['rosa', 'rosa', 'tariq', ...COLLEAGUES];
const ACTIONS = ['Design', 'Build', 'Review', 'Test', 'Document', 'Translate', 'Ship'];
const FEATURES = [
  'sign-in',
  'search',
  'basket',
  'order history',
  'gift cards',
  'returns form',
  'size guide',
  'wish list',
  'store finder',
];
const ESTIMATES_MIN = [30, 60, 45, 120, 90, 15, 180, 60];

/** From this week back to seven weeks ago. */
const WEEKLY_COMPLETION_COUNTS = [44, 38, 16, 21, 39, 42, 33, 36];

function defineTask(index: number): SeedTask {
  return {
    name: `${ACTIONS[index % ACTIONS.length]} the ${FEATURES[index % FEATURES.length]}`,
    timeNeededMin: ESTIMATES_MIN[index % ESTIMATES_MIN.length],
    assignee: ASSIGNEES[index % ASSIGNEES.length],
  };
}

/** One task in nine was completed three days late. */
const completedTasks = WEEKLY_COMPLETION_COUNTS.flatMap((count, weekIndex) =>
  Array.from({ length: count }, (_, index): SeedTask => {
    const completedDaysAgo = weekIndex * 7 + (index % 7);
    const lateDayCount = index % 9 === 0 ? 3 : 0;
    return { ...defineTask(weekIndex * 5 + index), completedDaysAgo, dueInDays: -completedDaysAgo - lateDayCount };
  }),
);

const openTasks = Array.from({ length: 20 }, (_, index): SeedTask => ({
  ...defineTask(index * 3),
  dueInDays: index - 4,
}));

/** A member of Maya's team. Her project gives the reports eight weeks of completions by nine people. */
export const ROSA_WORKSPACE: SeedWorkspace = {
  owner: 'rosa',
  categories: {},
  labels: {},
  inbox: [],
  projects: [
    {
      name: 'Mobile shop',
      color: 'teal',
      members: Object.fromEntries(COLLEAGUES.map((userKey) => [userKey, 'editor' as const])),
      tasks: [...openTasks, ...completedTasks],
    },
  ],
  templates: [],
};
