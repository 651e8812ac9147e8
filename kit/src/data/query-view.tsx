import type { FetchStatus } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../format';
import {
  EmptyState,
  ErrorState,
  navigateBack,
  Screen,
  SkeletonCards,
  Stack,
  type ScreenProps,
} from '../ui';
import { ApiError } from './api-error';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
}

interface QueryViewProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode;
}

/** A truncated link has an invalid id. */
function hasInvalidId(error: ApiError): boolean {
  return 'id' in error.fields;
}

function isInaccessibleError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status === 403 || error.status === 404 || hasInvalidId(error);
}

/** Cached data outlives a failed refetch, unless the server says that the record is gone or forbidden. */
export function getUsableData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  return isInaccessibleError(error) ? undefined : data;
}

/** The offline, error or loading state of a query that has no usable data. */
export function QueryFallback({
  query,
  skeleton = <SkeletonCards />,
}: QueryFallbackProps<unknown>): ReactNode {
  const { error, fetchStatus } = query;
  if (isInaccessibleError(error)) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing here"
        message={hasInvalidId(error) ? 'The link may be old or mistyped.' : error.message}
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        title="No connection"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (error && fetchStatus === 'idle') {
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void query.refetch()} />;
  }
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {skeleton}
    </Stack>
  );
}

/** Renders a query's content, or else its skeleton, error or offline state. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const data = getUsableData(query);
  return data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : children(data);
}

type QueryScreenProps<Data> = QueryViewProps<Data> &
  Pick<ScreenProps, 'title' | 'header' | 'backHref' | 'width'>;

/** A QueryView whose `children` render their own Screen. The other states get a plain Screen. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: QueryScreenProps<Data>): ReactNode {
  const data = getUsableData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen {...screenProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
