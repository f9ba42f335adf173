import type { paths } from '@/api/schema';
import type { User } from '@/api/types';

import type { Database } from './database';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;
type SuccessBody<Responses> = JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204 | 304)]>;
type ResponseBody<Operation> = Operation extends { responses: infer All } ? SuccessBody<All> : never;
type RequestBody<Operation> = Operation extends { requestBody: infer Body } ? JsonContent<Body> : void;
type PathParams<Operation> = Operation extends { parameters: { path: infer Params } } ? Params : object;

export interface RouteContext<Params = Record<string, string>, Body = unknown> {
  database: Database;
  /** The bearer of the token. A public route must not read it. */
  user: User;
  token: string;
  params: Params;
  query: Record<string, string>;
  /** With lower-case names. */
  headers: Record<string, string>;
  /** The parsed JSON, or the `FormData` of a multipart request. */
  body: Body;
  getNowMs: () => number;
  setStatus: (status: number) => void;
}

interface RouteOptions {
  isPublic?: boolean;
}

export interface Route extends RouteOptions {
  method: Method;
  pattern: RegExp;
  handle: (context: RouteContext) => unknown;
}

/** Declares a route of server/openapi.json, whose types `handle` receives and returns. */
export function defineRoute<Path extends keyof paths, RouteMethod extends Method>(
  method: RouteMethod,
  path: Path,
  handle: (
    context: RouteContext<PathParams<paths[Path][RouteMethod]>, RequestBody<paths[Path][RouteMethod]>>,
  ) => ResponseBody<paths[Path][RouteMethod]>,
  options: RouteOptions = {},
): Route {
  const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, (_, name) => `(?<${name}>[^/]+)`)}$`);
  return { method, pattern, handle: handle as Route['handle'], ...options };
}
