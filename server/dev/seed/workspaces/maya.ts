import type { SeedWorkspace } from '../definitions';
import { HALF_MARATHON, HOME, SPRING_TRIP } from './mayaPersonal';
import { ARCHIVED_WORK_PROJECTS, FINANCE, HIRING, WEBSITE_LAUNCH } from './mayaWork';

/** The team's owner: five active and three archived projects, with every kind of record. */
export const MAYA_WORKSPACE: SeedWorkspace = {
  owner: 'maya',
  categories: { 'Deep work': 'violet', Calls: 'teal', Errands: 'green', Admin: 'slate', Testing: 'coral' },
  labels: { Work: 'blue', Personal: 'amber', Clients: 'green' },
  inbox: [
    { name: 'Call supplier', note: 'They want to confirm the delivery date for the new desks.', source: 'email' },
    { name: 'Book train to Leeds', source: 'voice' },
    { name: 'Order printer paper', dueInDays: 1, timeNeededMin: 5, categories: ['Errands'] },
    { name: 'Idea: customer interviews', source: 'watch' },
    { name: 'Pick up the dry cleaning', deletedDaysAgo: 1 },
  ],
  projects: [WEBSITE_LAUNCH, HIRING, FINANCE, HOME, SPRING_TRIP, ...ARCHIVED_WORK_PROJECTS, HALF_MARATHON],
  templates: [
    {
      name: 'Client onboarding',
      isTeamTemplate: true,
      tasks: [
        { name: 'Send the welcome pack', offsetDays: 0, timeNeededMin: 20, categories: ['Admin'] },
        {
          name: 'Kick-off call',
          offsetDays: 2,
          timeNeededMin: 60,
          categories: ['Calls'],
          checklistItemNames: ['Goals', 'Timeline', 'Who signs off'],
        },
        { name: 'Write the project brief', offsetDays: 5, timeNeededMin: 120, categories: ['Deep work'] },
        { name: 'Send the first invoice', offsetDays: 7, timeNeededMin: 15, categories: ['Admin'] },
        { name: 'Two-week check-in', offsetDays: 14, timeNeededMin: 30, categories: ['Calls'] },
        { name: 'Ask for a testimonial', timeNeededMin: 10 },
      ],
    },
    {
      name: 'Business trip',
      tasks: [
        { name: 'Book travel and hotel', offsetDays: 0, timeNeededMin: 45 },
        { name: 'Confirm the meetings', offsetDays: 7, timeNeededMin: 20, categories: ['Calls'] },
        { name: 'Pack', offsetDays: 13, timeNeededMin: 30, checklistItemNames: ['Laptop', 'Charger', 'Tickets'] },
        { name: 'Claim expenses', offsetDays: 18, timeNeededMin: 20, categories: ['Admin'] },
      ],
    },
  ],
};
