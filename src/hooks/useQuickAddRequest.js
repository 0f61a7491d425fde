import { useCallback, useEffect, useState } from 'react';
import { parseQuickAddLink } from '../helpers/quickAddLink';
import { useServices } from './contexts';

/** Holds the latest quick-add link until it is handled, which may be only after a sign-in. */
export function useQuickAddRequest() {
  const { links } = useServices();
  const [request, setRequest] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const nextRequest = parseQuickAddLink(url);
      if (nextRequest) setRequest(nextRequest);
    }
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  return { request, clearRequest: useCallback(() => setRequest(null), []) };
}
