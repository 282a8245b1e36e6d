export * from './plan';
export * from './planNotice';
