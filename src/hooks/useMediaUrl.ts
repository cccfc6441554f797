import { useCallback } from 'react';

import { useDependencies } from '../context/DependenciesContext';

/** Returns a function that converts an image path of the API, such as `/media/a.webp`, to a URL. */
export function useMediaUrl(): (path: string) => string {
  const { apiUrl } = useDependencies();
  return useCallback(path => apiUrl + path, [apiUrl]);
}
