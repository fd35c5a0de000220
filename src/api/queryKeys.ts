import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type * as sdk from './generated/sdk.gen';

type Sdk = typeof sdk;

export type OperationId = keyof Sdk;
export type OperationResponse<Id extends OperationId> = NonNullable<Awaited<ReturnType<Sdk[Id]>>['data']>;
export type OperationRequest<Id extends OperationId> = NonNullable<Parameters<Sdk[Id]>[0]>;

/** The single element of a generated query key. */
interface OperationKey {
  _id: OperationId;
  _infinite?: boolean;
  path?: { memberId?: string };
}

export function getOperationKey(queryKey: QueryKey): OperationKey {
  return queryKey[0] as OperationKey;
}

/** Invalidates the queries of `operationIds`, whatever their parameters. */
export function invalidateOperations(queryClient: QueryClient, operationIds: OperationId[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => operationIds.includes(getOperationKey(queryKey)._id),
  });
}
