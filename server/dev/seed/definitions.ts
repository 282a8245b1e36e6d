import type { ColorName, ProjectRole, RepeatRule, Task } from '@daymark/domain';

export const SEED_USER_NAMES = {
  maya: 'Maya Adler',
  rosa: 'Rosa Ortiz',
  tariq: 'Tariq Khan',
  june: 'June Lee',
  anders: 'Anders Vik',
  bea: 'Bea Novak',
  chidi: 'Chidi Okafor',
  dana: 'Dana Weiss',
  emil: 'Emil Laurent',
  hana: 'Hana Sato',
  finn: 'Finn Baker',
} as const;
export type SeedUserKey = keyof typeof SEED_USER_NAMES;
export const SEED_USER_KEYS = Object.keys(SEED_USER_NAMES) as SeedUserKey[];

export interface SeedFile {
  fileName: string;
  mime: string;
  content: string;
}

/** Days are relative to the clock's date. Categories and labels are referred to by name. */
export interface SeedTask {
  name: string;
  note?: string;
  dueInDays?: number;
  /** `HH:mm` */
  time?: string;
  reminderTime?: string;
  timeNeededMin?: number;
  categories?: string[];
  starred?: boolean;
  assignee?: SeedUserKey;
  repeat?: Pick<RepeatRule, 'freq'> & Partial<RepeatRule>;
  source?: Task['source'];
  checklist?: { name: string; isChecked?: boolean }[];
  comments?: { author: SeedUserKey; hoursAgo: number; body: string; file?: SeedFile }[];
  completedDaysAgo?: number;
  deletedDaysAgo?: number;
}

export interface SeedProject {
  name: string;
  color: ColorName;
  labels?: string[];
  isArchived?: boolean;
  /** The members other than the owner. */
  members?: Partial<Record<SeedUserKey, Exclude<ProjectRole, 'owner'>>>;
  tasks: SeedTask[];
}

export interface SeedTemplate {
  name: string;
  isTeamTemplate?: boolean;
  tasks: {
    name: string;
    offsetDays?: number;
    timeNeededMin?: number;
    categories?: string[];
    checklistItemNames?: string[];
  }[];
}

export interface SeedWorkspace {
  owner: SeedUserKey;
  categories: Record<string, ColorName>;
  labels: Record<string, ColorName>;
  inbox: SeedTask[];
  projects: SeedProject[];
  templates: SeedTemplate[];
}

/** Tasks that were completed on the day they were due. */
export function defineHistory(
  rows: [name: string, daysAgo: number, timeNeededMin: number, assignee?: SeedUserKey][],
): SeedTask[] {
  return rows.map(([name, daysAgo, timeNeededMin, assignee]) => ({
    name,
    dueInDays: -daysAgo,
    completedDaysAgo: daysAgo,
    timeNeededMin,
    assignee,
  }));
}
