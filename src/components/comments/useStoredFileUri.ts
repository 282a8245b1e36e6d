import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

/** The URI of the phone's copy of a file: `undefined` while it is looked up, `null` when there is none. */
export function useStoredFileUri(fileId: string) {
  const { files } = useServices();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    files.findStoredFileUri(fileId).then(
      (storedUri) => setUri(storedUri ?? null),
      () => setUri(null),
    );
  }, [fileId, files]);
  return [uri, setUri] as const;
}
