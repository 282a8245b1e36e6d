import { defineHistory, type SeedProject } from '../definitions';

export const WEBSITE_LAUNCH: SeedProject = {
  name: 'Website launch',
  color: 'blue',
  labels: ['Work', 'Clients'],
  members: { rosa: 'editor', tariq: 'editor' },
  tasks: [
    {
      name: 'Review homepage copy',
      note: 'Check the headline against the pricing page.',
      dueInDays: 0,
      time: '10:00',
      reminderTime: '09:30',
      timeNeededMin: 60,
      categories: ['Deep work'],
      assignee: 'maya',
      checklist: [{ name: 'Read it aloud once' }],
      comments: [
        { author: 'rosa', hoursAgo: 26, body: 'First draft is in the shared folder. Is the intro too long?' },
        { author: 'maya', hoursAgo: 23, body: 'A little. Could we lead with the customer quote?' },
        {
          author: 'rosa',
          hoursAgo: 1,
          body: 'Second draft is attached. Shorter intro.',
          file: {
            fileName: 'homepage-v2.txt',
            mime: 'text/plain',
            content:
              'Furniture that moves in with you.\n\nDesks and shelves that assemble without tools, delivered in two days.\n',
          },
        },
      ],
    },
    {
      name: 'Weekly team check-in',
      dueInDays: 0,
      time: '14:30',
      timeNeededMin: 30,
      assignee: 'maya',
      repeat: { freq: 'weekly' },
    },
    {
      name: 'Export product photos',
      dueInDays: 1,
      timeNeededMin: 45,
      assignee: 'tariq',
      comments: [
        {
          author: 'tariq',
          hoursAgo: 5,
          body: 'Exporting at twice the size for sharp screens. This is the list.',
          file: {
            fileName: 'photo-list.csv',
            mime: 'text/csv',
            content: 'Product,Photos\nStanding desk,6\nOak shelf,4\nDesk lamp,3\n',
          },
        },
      ],
    },
    { name: 'Design review with Tariq', dueInDays: 1, time: '11:00', timeNeededMin: 90, assignee: 'maya' },
    { name: 'Test the checkout', dueInDays: 3, timeNeededMin: 150, categories: ['Testing'], assignee: 'rosa' },
    { name: 'Approve the cookie notice', dueInDays: 4, timeNeededMin: 15, categories: ['Admin'], assignee: 'maya' },
    {
      name: 'Check the site with a screen reader',
      dueInDays: 8,
      timeNeededMin: 60,
      categories: ['Testing'],
      assignee: 'tariq',
    },
    { name: 'Write the launch e-mail', dueInDays: 11, timeNeededMin: 60, categories: ['Deep work'], assignee: 'rosa' },
    { name: 'Go live', dueInDays: 15, time: '09:00', timeNeededMin: 30, assignee: 'maya' },
    { name: 'Set up redirects', timeNeededMin: 45 },
    { name: 'Brief the support team', timeNeededMin: 30 },
    { name: 'Collect launch feedback' },
    { name: 'Book the photo studio', timeNeededMin: 10, deletedDaysAgo: 6 },
    ...defineHistory([
      ['Agree the launch goals', 40, 60, 'maya'],
      ['Audit the old site', 38, 180, 'rosa'],
      ['Interview five customers', 33, 240, 'maya'],
      ['Sketch the site map', 31, 90, 'tariq'],
      ['Choose the typefaces', 27, 60, 'tariq'],
      ['Wireframe the homepage', 25, 180, 'tariq'],
      ['Write the pricing page', 20, 120, 'rosa'],
      ['Register the new domain', 19, 15, 'maya'],
      ['Shoot product photos', 14, 240, 'tariq'],
      ['Draft the about page', 12, 90, 'rosa'],
      ['Set up analytics', 10, 45, 'maya'],
      ['Build the contact form', 7, 120, 'tariq'],
      ['Get the terms checked', 6, 30, 'maya'],
      ['Collect customer quotes', 4, 60, 'rosa'],
      ['Sign off the colour palette', 3, 30, 'maya'],
      ['Proofread the pricing page', 1, 30, 'maya'],
      ['Reply to the printer', 0, 45, 'maya'],
    ]),
  ],
};

export const HIRING: SeedProject = {
  name: 'Hiring',
  color: 'rose',
  labels: ['Work'],
  members: { june: 'editor', rosa: 'commenter' },
  tasks: [
    {
      name: 'Draft the hiring plan',
      dueInDays: 0,
      timeNeededMin: 90,
      starred: true,
      assignee: 'maya',
      categories: ['Deep work'],
      checklist: [
        { name: 'List the open roles', isChecked: true },
        { name: 'Agree the budget', isChecked: true },
        { name: 'Set salary ranges' },
        { name: 'Pick the interview panel' },
        { name: 'Share it with June' },
      ],
    },
    {
      name: 'Interview day',
      dueInDays: 2,
      time: '09:00',
      timeNeededMin: 300,
      assignee: 'maya',
      comments: [{ author: 'june', hoursAgo: 20, body: 'Four candidates confirmed. I booked the small meeting room.' }],
    },
    { name: 'Call references', dueInDays: 7, timeNeededMin: 45, categories: ['Calls'], assignee: 'june' },
    { name: 'Send the offer letter', dueInDays: 10, timeNeededMin: 30, categories: ['Admin'], assignee: 'maya' },
    { name: 'Order a laptop for the new designer', timeNeededMin: 15, assignee: 'june' },
    ...defineHistory([
      ['Write the job description', 17, 90, 'maya'],
      ['Screen the applications', 5, 150, 'june'],
    ]),
  ],
};

export const FINANCE: SeedProject = {
  name: 'Finance',
  color: 'violet',
  labels: ['Work'],
  tasks: [
    { name: 'Send last month’s invoice', dueInDays: -3, timeNeededMin: 20, categories: ['Admin'] },
    {
      name: 'Quarterly tax return',
      dueInDays: 2,
      timeNeededMin: 120,
      categories: ['Deep work', 'Admin'],
      repeat: { freq: 'monthly', interval: 3 },
    },
    { name: 'Run payroll', dueInDays: 14, timeNeededMin: 45, categories: ['Admin'], repeat: { freq: 'monthly' } },
    ...defineHistory([
      ['Renew the business insurance', 45, 30],
      ['Chase the Halden invoice', 30, 10],
      ['Meet the accountant', 24, 60],
      ['Close the old savings account', 18, 20],
      ['Update the cash forecast', 11, 90],
      ['File travel receipts', 8, 25],
      ['Cancel unused software', 3, 15],
      ['Approve expenses', 2, 20],
      ['Reconcile the bank statement', 1, 40],
    ]),
  ],
};

export const ARCHIVED_WORK_PROJECTS: SeedProject[] = [
  {
    name: 'Office move',
    color: 'teal',
    labels: ['Work'],
    isArchived: true,
    tasks: defineHistory([
      ['Sign the lease', 82, 60],
      ['Book the movers', 75, 30],
      ['Label every box', 66, 120],
      ['Hand back the keys', 61, 20],
    ]),
  },
  {
    name: 'Halden rebrand',
    color: 'coral',
    labels: ['Work', 'Clients'],
    isArchived: true,
    tasks: defineHistory([
      ['Run the kick-off workshop', 88, 180],
      ['Present three directions', 70, 120],
      ['Deliver the brand guide', 52, 240],
    ]),
  },
];
