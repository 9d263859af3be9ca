import { useMemo } from 'react';

import { createAuthorizationHeaders } from '@/api/httpClient';
import { getApiUrl } from '@/config/apiUrl';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/sessionSlice';

interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Resolves a server-relative `url` and adds the bearer header. Other URLs never get the token. */
export function useImageSource(url: string | null | undefined): ImageSource | undefined {
  const token = useAppSelector(selectToken);
  return useMemo(() => {
    if (!url) return undefined;
    if (!url.startsWith('/')) return { uri: url };
    return { uri: getApiUrl() + url, headers: createAuthorizationHeaders(token) };
  }, [token, url]);
}
