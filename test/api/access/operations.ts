import type { TestServer } from '../../support/test-server';
import type { Owners } from './access-fixtures';

type Client = TestServer['anonymous'];

export interface Operation {
  operationId: string;
  method: string;
  path: string;
  security: object[];
}

export interface SampleRequest {
  /** Replaces `{id}` in the operation's path. */
  id?: string;
  query?: Record<string, string>;
  body?: unknown;
}

/** Builds a valid request for each operation, keyed by `operationId`. */
export type RequestTable<Request = SampleRequest> = Record<
  string,
  (owners: Owners) => Request | Promise<Request>
>;

export async function listOperations({ anonymous }: TestServer): Promise<Operation[]> {
  const document: { paths: Record<string, Record<string, Operation>> } =
    await anonymous.get('/api/openapi.json');
  return Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      path,
      method: method.toUpperCase(),
    })),
  );
}

export function getOperation(operations: Operation[], operationId: string) {
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new Error(`operationId is not in the OpenAPI document: ${operationId}`);
  return operation;
}

export function buildPath({ path }: Operation, { id = '', query }: SampleRequest) {
  return `${path.replace('{id}', id).replace('{size}', 'full')}?${new URLSearchParams(query)}`;
}

/** Returns the response's status, and its body as text. */
export async function sendRequest(client: Client, operation: Operation, request: SampleRequest) {
  const response = await client.send(operation.method, buildPath(operation, request), request.body);
  const text = Buffer.isBuffer(response.body)
    ? response.body.toString()
    : JSON.stringify(response.body);
  return { status: response.status, text };
}
