import type { Logger } from '../../logging/Logger';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** Logs the errors that no error boundary catches: those of event handlers, timers and promises. */
export function logUncaughtErrors(logger: Logger): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    logger.error('Uncaught error', error);
    // React Native's handler ends a release build after a fatal error.
    await logger.flush();
    handleError(error, isFatal);
  });

  // Hermes has one tracker, which a debug build uses for LogBox.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) =>
        logger.error('Unhandled promise rejection', error),
    });
  }
}
