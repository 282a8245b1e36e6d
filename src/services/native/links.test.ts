import { EventEmitter } from 'node:events';

import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';

import { createLinkSource } from './links';

const mockEvents = new EventEmitter();
function mockAddListener(name: string, listener: () => void) {
  mockEvents.on(name, listener);
  return { remove: () => mockEvents.off(name, listener) };
}

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: mockAddListener,
}));
jest.mock('expo-quick-actions', () => ({
  addListener: (listener: () => void) => mockAddListener('quickAction', listener),
}));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  getShareExtensionKey: () => 'daymarkShareKey',
  ShareIntentModule: { getShareIntent: jest.fn(), clearShareIntent: jest.fn(), addListener: mockAddListener },
}));

function collectLinks(launchUrl: string | null = null) {
  const urls: string[] = [];
  jest.mocked(Linking.getLinkingURL).mockReturnValue(launchUrl);
  createLinkSource()((url) => urls.push(url));
  return urls;
}

afterEach(() => mockEvents.removeAllListeners());

it('delivers the link that launched the app', () => {
  expect(collectLinks('daymark://invitation?code=AB12')).toEqual(['daymark://invitation?code=AB12']);
});

it('delivers a quick action as its link', () => {
  const urls = collectLinks();

  mockEvents.emit('quickAction', { id: 'add', params: { url: 'daymark://add' } });

  expect(urls).toEqual(['daymark://add']);
});

it('asks for the share that the iOS extension announces', () => {
  collectLinks('daymark://dataUrl=daymarkShareKey#text');

  expect(ShareIntentModule?.getShareIntent).toHaveBeenCalledWith('daymark://dataUrl=daymarkShareKey#text');
});

it('delivers a shared page as a quick-add link with its title', () => {
  const urls = collectLinks();

  mockEvents.emit('onChange', { value: { text: 'https://example.com', meta: { title: 'Q&A' } } });

  expect(urls).toEqual(['daymark://add?text=Q%26A%20https%3A%2F%2Fexample.com']);
});
