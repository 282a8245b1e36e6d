import { expect, it } from 'vitest';

import { renderMail } from './layout';

const CONTENT = { to: 'ada@example.com', subject: 'Invitation', heading: 'Join us', paragraphs: ['Welcome.'] };

it('escapes users’ text in the HTML part', () => {
  const { html } = renderMail({ ...CONTENT, paragraphs: ['<img src=x> & "Q1"'] });

  expect(html).toContain('&lt;img src=x&gt; &amp; &quot;Q1&quot;');
});

it('puts the link and the code in the text part', () => {
  const { text } = renderMail({ ...CONTENT, code: 'ABCD2345', action: { label: 'Open', url: 'https://example.com' } });

  expect(text).toBe('Join us\n\nWelcome.\n\nOpen: https://example.com\n\nABCD2345');
});
