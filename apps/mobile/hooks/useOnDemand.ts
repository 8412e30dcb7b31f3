/** Code that is kept out of the app's start. A phone has it in its bundle; a browser has to download it. */
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useIsOnline } from '@/lib/stores/device';

const AFTER_FIRST_SCREEN_MS = 500;

export function useOnDemand<Code>(name: string, load: () => Promise<Code>) {
  const { data, isError, refetch } = useQuery({
    queryKey: ['code', name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return { code: data, hasFailed: isError, retry: () => void refetch() };
}

/**
 * Has the browser fetch the code once the first screen is up, so that its first use works offline too.
 * The map's outlines and the Copilot's tables are still unpacked only on that first use.
 */
export function useDownloadAhead(load: () => Promise<unknown>): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOnline) return;
    // Its first use tries again, and reports a failure.
    const timer = setTimeout(() => load().catch(() => {}), AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [load, isOnline]);
}
