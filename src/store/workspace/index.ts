export * from './Workspace';
