import type { ReactNode } from 'react';
import { errorSentence, hasCode } from '@/libs/api/errors';
import { useCommonText } from '@/libs/i18n/common';
import { useOnline } from '@/libs/stores/connection';
import { EmptyState } from './EmptyState';
import { CardSkeletons } from './Skeleton';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query as its content, or else its skeleton, its error with a retry, or its offline state. */
export function QueryView<Data>({ query, skeleton = <CardSkeletons />, children }: Props<Data>) {
  const t = useCommonText();
  const online = useOnline();
  // A saved copy outlasts a failure, but not the news that the thing is gone or no longer ours to see.
  if (query.data !== undefined && !hasCode(query.error, 'not_found', 'forbidden'))
    return children(query.data);
  if (!online) return <EmptyState icon="cloud-offline-outline" title={t.offlineEmpty} />;
  if (!query.error) return skeleton;
  const retry = { label: t.retry, onPress: () => query.refetch() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t.loadFailed}
      note={errorSentence(query.error)}
      action={retry}
    />
  );
}
