import { parseAppLink } from './links';

describe('parseAppLink', () => {
  it('reads a task id', () => {
    expect(parseAppLink('daymark://task/00000000-0000-4000-8000-00000000000A')).toEqual({
      kind: 'task',
      taskId: '00000000-0000-4000-8000-00000000000a',
    });
  });

  it('reads an invitation code', () => {
    expect(parseAppLink('daymark://invitation?code=AB12CD')).toEqual({ kind: 'invitation', code: 'AB12CD' });
  });

  it('reads the text and source of an assistant link', () => {
    expect(parseAppLink('daymark://add?source=voice&text=Caf%C3%A9%20%26%20cake')).toEqual({
      kind: 'quickAdd',
      text: 'Café & cake',
      source: 'voice',
      shouldDictate: false,
    });
  });

  it.each(['daymark://task/42', 'daymark://unknown', 'https://example.com/add', 'not a url', ''])(
    'ignores "%s"',
    (url) => {
      expect(parseAppLink(url)).toBeUndefined();
    },
  );
});
