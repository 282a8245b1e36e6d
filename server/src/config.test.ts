import { expect, it } from 'vitest';

import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://localhost/daymark',
  PUBLIC_URL: 'https://api.example.com',
  INBOUND_MAIL_DOMAIN: 'in.example.com',
};

it('names every missing variable', () => {
  expect(() => loadConfig({ PUBLIC_URL: 'https://api.example.com', DATABASE_URL: '' })).toThrow(
    'Invalid configuration: DATABASE_URL is required; INBOUND_MAIL_DOMAIN is required',
  );
});

it('names an invalid variable', () => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, PORT: 'http' })).toThrow('Invalid configuration: PORT:');
});

it('splits a list at commas', () => {
  const config = loadConfig({ ...REQUIRED_VARIABLES, GOOGLE_CLIENT_IDS: 'ios-client, android-client' });

  expect(config.googleClientIds).toEqual(['ios-client', 'android-client']);
});

it('trusts no proxy by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES).trustedProxies).toEqual([]);
});
