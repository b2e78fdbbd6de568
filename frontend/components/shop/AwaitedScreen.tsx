import { QueryView, type Loadable } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';

/** Stands in for a screen whose header or footer cannot be drawn before its data: loading, failed or offline. */
export function AwaitedScreen({ title, query }: { title: string; query: Loadable<unknown> }) {
  return (
    <Screen title={title}>
      <QueryView query={{ data: undefined, error: query.error, refetch: query.refetch }}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
