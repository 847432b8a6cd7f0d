import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** Starts the services on mount and stops them on unmount. Returns null until they have started. */
export function useStartedServices<Services extends { stop(): unknown }>(
  startServices: () => Promise<Services>,
): Services | null {
  const [services, setServices] = useState<Services | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const startup = startServices();
    startup.then(setServices, showBoundary);
    return () => {
      startup.then(
        startedServices => startedServices.stop(),
        () => undefined,
      );
    };
  }, [startServices, showBoundary]);

  return services;
}
