import { defineHistory, type SeedWorkspace } from '../definitions';

/** A user on the free plan who has reached its limit of three active projects. */
export const FINN_WORKSPACE: SeedWorkspace = {
  owner: 'finn',
  categories: { Errands: 'green', Reading: 'blue' },
  labels: {},
  inbox: [{ name: 'Ring Grandma', dueInDays: 0, timeNeededMin: 20 }],
  projects: [
    {
      name: 'Thesis',
      color: 'violet',
      tasks: [
        { name: 'Outline chapter three', dueInDays: 0, timeNeededMin: 120 },
        { name: 'Read the two new papers', dueInDays: 2, timeNeededMin: 90, categories: ['Reading'] },
        ...defineHistory([['Send chapter two to my supervisor', 4, 15]]),
      ],
    },
    {
      name: 'Allotment',
      color: 'green',
      tasks: [{ name: 'Buy seed potatoes', dueInDays: 5, timeNeededMin: 30, categories: ['Errands'] }],
    },
    {
      name: 'Flat hunt',
      color: 'coral',
      tasks: [{ name: 'View the flat on Mill Road', dueInDays: 1, time: '17:30', timeNeededMin: 45 }],
    },
    { name: 'Driving test', color: 'teal', isArchived: true, tasks: defineHistory([['Pass the theory test', 48, 60]]) },
  ],
  templates: [
    {
      name: 'Essay',
      tasks: [
        { name: 'Gather sources', offsetDays: 0, timeNeededMin: 120, categories: ['Reading'] },
        { name: 'Write a first draft', offsetDays: 5, timeNeededMin: 240 },
        { name: 'Proofread and submit', offsetDays: 9, timeNeededMin: 60 },
      ],
    },
  ],
};
