import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import type { RateLimit } from '../adapters/rateLimiter.js';
import type { Context } from '../context.js';
import { excludeFromRequestLog } from '../middleware/requestLog.js';
import { parseInput } from '../problems/parseInput.js';
import { idSchema } from '../schemas/common.js';
import { type AccessRule, assertAccess, assertSubscribed, getAccessibleMember } from '../services/access.js';
import { type Actor, authenticateToken } from '../services/accounts/authSessions.js';
import type { Member } from '../services/members.js';

type Access = AccessRule | 'public';
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteOptions<Path, RouteAccess, Params, Query, Body, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path. A `{memberId}` in it is validated and authorized here, and arrives as `member`. */
  path: Path;
  access: RouteAccess;
  /** Counted per client IP address. */
  rateLimit?: RateLimit;
  /** Omits the request from the request log, for a route whose use is itself private. */
  isUnlogged?: boolean;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Without it the route answers 204, unless the handler has sent a response of its own. */
  response?: Result;
  /** OpenAPI fields for what is not JSON, such as a multipart body or a file response. */
  openApi?: Partial<ZodOpenApiOperationObject>;
}

interface HandlerInput<Path, RouteAccess, Params, Query, Body> {
  context: Context;
  actor: RouteAccess extends 'public' ? undefined : Actor;
  member: Path extends `${string}{memberId}${string}` ? Member : undefined;
  params: Parsed<Params>;
  query: Parsed<Query>;
  body: Parsed<Body>;
  request: Request;
  response: Response;
}

export interface Route extends RouteOptions<string, Access, z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  serve(context: Context, request: Request, response: Response): Promise<void>;
}

const memberParamsSchema = z.object({ memberId: idSchema });

async function authorizeRequest(context: Context, request: Request, rule: AccessRule) {
  const actor = await authenticateToken(
    context,
    request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
  );
  assertAccess(actor, rule);
  if (request.params.memberId === undefined) return { actor };
  const { memberId } = parseInput(memberParamsSchema, request.params, 'params');
  const member = await getAccessibleMember(context, actor, memberId);
  if (rule.requiresSubscribedMember) assertSubscribed(member);
  return { actor, member };
}

/** Declares one operation: its access rule, validation, handler and OpenAPI entry. */
export function defineRoute<
  Path extends string,
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
>({
  handle,
  ...options
}: RouteOptions<Path, RouteAccess, Params, Query, Body, Result> & {
  handle(
    input: HandlerInput<Path, RouteAccess, Params, Query, Body>,
  ): Promise<Result extends z.ZodType ? z.input<Result> : unknown>;
}): Route {
  const access: Access = options.access;
  let compiledResponse: z.ZodType | undefined;
  return {
    ...options,
    params: options.path.includes('{memberId}')
      ? memberParamsSchema.extend(options.params?.shape ?? {})
      : options.params,
    async serve(context, request, response) {
      if (options.isUnlogged) excludeFromRequestLog(response);
      if (options.rateLimit) await context.rateLimiter.consume(options.rateLimit, request.ip ?? '');
      const result = await handle({
        context,
        request,
        response,
        ...(access === 'public' ? {} : await authorizeRequest(context, request, access)),
        params: options.params && parseInput(options.params, request.params, 'params'),
        query: options.query && parseInput(options.query, request.query, 'query'),
        body: options.body && parseInput(options.body, request.body, 'body'),
      } as HandlerInput<Path, RouteAccess, Params, Query, Body>);

      // Parsing drops undeclared fields, so that no column leaks.
      compiledResponse ??= options.response && z.compile(options.response);
      if (compiledResponse) response.json(compiledResponse.parse(result));
      else if (!response.headersSent) response.status(204).end();
    },
  };
}
