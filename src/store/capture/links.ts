import { idSchema } from '@daymark/domain';

export interface QuickAddLink {
  kind: 'quickAdd';
  text: string;
  source: 'app' | 'voice';
  shouldDictate: boolean;
}

export type AppLink =
  { kind: 'task'; taskId: string } | QuickAddLink | { kind: 'invitation'; code: string | undefined };

const SCHEME = 'daymark:';

export function createTaskLink(taskId: string): string {
  return `${SCHEME}//task/${taskId}`;
}

function parseUrl(url: string): URL | undefined {
  try {
    return new URL(url);
  } catch {
    return undefined;
  }
}

/** `undefined` for a URL that the app does not handle. Any app or web page can open a link, so none changes data. */
export function parseAppLink(url: string): AppLink | undefined {
  const parsedUrl = parseUrl(url);
  if (parsedUrl?.protocol !== SCHEME) return undefined;
  const { host, pathname, searchParams } = parsedUrl;
  const [destination, argument] = `${host}${pathname}`.split('/').filter(Boolean);

  switch (destination) {
    case 'task': {
      const { data: taskId } = idSchema.safeParse(argument);
      return taskId ? { kind: 'task', taskId } : undefined;
    }
    case 'add':
      return {
        kind: 'quickAdd',
        text: searchParams.get('text') ?? '',
        source: searchParams.get('source') === 'voice' ? 'voice' : 'app',
        shouldDictate: searchParams.get('dictate') === '1',
      };
    case 'invitation':
      return { kind: 'invitation', code: searchParams.get('code') ?? argument };
    default:
      return undefined;
  }
}
