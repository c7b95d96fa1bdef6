import { useEffect, useState } from 'react';

export type ResourceState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown };

/** Opens a resource when the component mounts, and closes it when the component unmounts. */
export function useAsyncResource<Value>(
  openResource: () => Promise<Value>,
  closeResource?: (value: Value) => void,
): [state: ResourceState<Value>, retry: () => void] {
  const [state, setState] = useState<ResourceState<Value>>({
    status: 'loading',
  });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const resource = openResource();
    resource.then(
      value => setState({ status: 'loaded', value }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      resource.then(closeResource, () => undefined);
    };
  }, [openResource, closeResource, retryCount]);

  return [state, () => setRetryCount(retryCount + 1)];
}
