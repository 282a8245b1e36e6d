import { defineHistory, type SeedProject } from '../definitions';

export const HOME: SeedProject = {
  name: 'Home',
  color: 'amber',
  labels: ['Personal'],
  tasks: [
    {
      name: 'Call the plumber',
      note: 'The kitchen tap drips. Ask about the boiler too.',
      dueInDays: 0,
      timeNeededMin: 15,
      categories: ['Calls'],
    },
    { name: 'Dentist', dueInDays: 1, time: '12:00', timeNeededMin: 45 },
    {
      name: 'Water the plants',
      dueInDays: 1,
      timeNeededMin: 10,
      repeat: { freq: 'daily', interval: 3, recurrenceMode: 'completion' },
    },
    { name: 'Return the library books', dueInDays: 5, timeNeededMin: 20, categories: ['Errands'] },
    { name: 'Plan next week’s meals', dueInDays: 6, timeNeededMin: 30, repeat: { freq: 'weekly' } },
    { name: 'Renew passport', dueInDays: 18, timeNeededMin: 15, starred: true, categories: ['Admin'] },
    { name: 'Paint the hallway', timeNeededMin: 240 },
    { name: 'Sort out the loft' },
    ...defineHistory([
      ['Service the bike', 22, 60],
      ['Switch energy supplier', 15, 30],
      ['Replace the smoke alarm battery', 9, 5],
      ['Hang the new shelves', 2, 90],
      ['Buy a birthday card', 1, 10],
    ]),
  ],
};

export const SPRING_TRIP: SeedProject = {
  name: 'Spring trip',
  color: 'green',
  labels: ['Personal'],
  tasks: [
    { name: 'Compare train fares', dueInDays: 4, timeNeededMin: 30 },
    { name: 'Book the hotel in Kyoto', note: '京都駅の近くの旅館を予約する', dueInDays: 9, timeNeededMin: 45 },
    { name: 'Buy travel insurance', dueInDays: 20, timeNeededMin: 20, categories: ['Admin'] },
    { name: 'Reserve a table at Café Miyako', dueInDays: 40, timeNeededMin: 10, categories: ['Calls'] },
    {
      name: 'Pack',
      dueInDays: 74,
      timeNeededMin: 60,
      checklist: [{ name: 'Passport' }, { name: 'Adapter' }, { name: 'Walking shoes' }],
    },
    { name: 'Learn ten useful phrases' },
    ...defineHistory([['Agree the dates', 13, 15]]),
  ],
};

export const HALF_MARATHON: SeedProject = {
  name: 'Half marathon',
  color: 'slate',
  labels: ['Personal'],
  isArchived: true,
  tasks: defineHistory([
    ['Buy running shoes', 85, 45],
    ['Longest training run', 64, 130],
    ['Race day', 50, 150],
  ]),
};
