export * from './agenda';
export * from './load';
export * from './order';
export * from './reschedule';
export * from './today';
