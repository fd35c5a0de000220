import type { QueryClient, QueryFilters, QueryKey } from '@tanstack/react-query';

import type * as sdk from './generated/sdk.gen';

type Sdk = typeof sdk;

export type OperationId = keyof Sdk;
export type OperationResponse<Id extends OperationId> = NonNullable<Awaited<ReturnType<Sdk[Id]>>['data']>;
export type OperationRequest<Id extends OperationId> = NonNullable<Parameters<Sdk[Id]>[0]>;

interface KeyParameters {
  path?: { memberId?: string };
  body?: unknown;
}

/** The single element of a generated query key. */
interface OperationKey extends KeyParameters {
  _id: OperationId;
  _infinite?: boolean;
}

/** As a filter, the key matches each query of `operationId` whose request includes `parameters`. */
export function createQueryKey(operationId: OperationId, parameters: KeyParameters = {}): QueryKey {
  return [{ _id: operationId, ...parameters }];
}

export function parseQueryKey(queryKey: QueryKey) {
  const { _id: operationId, _infinite: isInfinite = false, ...request } = queryKey[0] as OperationKey;
  return { operationId, isInfinite, request };
}

export function isKeyOfOperations(queryKey: QueryKey, operationIds: readonly string[]): boolean {
  return operationIds.includes(parseQueryKey(queryKey).operationId);
}

/** Matches the queries of `operationIds`, whatever their parameters. */
export function createOperationFilters(operationIds: OperationId[]): QueryFilters {
  return { predicate: ({ queryKey }) => isKeyOfOperations(queryKey, operationIds) };
}

/** For changes that bypass the default invalidation: queues, socket events, `skipsInvalidation`. */
export function invalidateOperations(queryClient: QueryClient, operationIds: OperationId[]): Promise<void> {
  return queryClient.invalidateQueries(createOperationFilters(operationIds));
}
