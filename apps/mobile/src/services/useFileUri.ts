import { useEffect, useState } from 'react';

import { useServices } from './ServicesProvider';

/** Returns the URI of a stored file; undefined while it resolves, or if it cannot be resolved. */
export function useFileUri(path: string | undefined): string | undefined {
  const { files } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (path === undefined) {
      return;
    }
    let isCurrent = true;
    files.getUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      () => isCurrent && setResolved(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return resolved?.path === path ? resolved?.uri : undefined;
}
