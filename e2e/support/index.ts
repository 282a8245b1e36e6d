export * from './fixtures';
export * from './gestures';
export * from './locators';
export * from './screenshots';
export type { TestServer, TestUser } from './testServer';
