import type { paths } from './generated/schema';

type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : never;

export type SignInResponse = JsonBody<paths['/auth/login']['post']['responses'][200]>;
export type PushResponse = JsonBody<paths['/sync/push']['post']['responses'][200]>;
export type PullResponse = JsonBody<paths['/sync/pull']['get']['responses'][200]>;
export type Removal = PullResponse['removals'][number];
