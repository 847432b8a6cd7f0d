import type { RequestHandler } from 'express';

import { APP_VERSION_HEADER, RequestError } from '@kulis/domain';

import type { ServerContext } from '../context';

/** Raise it only when an older app would lose or corrupt data: it stops those phones until they are updated. */
export const MINIMUM_APP_VERSION = '1.0.0';

const VERSION_WITHOUT_HEADER = '1.0.0';
const VERSION_PATTERN = /^\d+\.\d+\.\d+$/;
const versionCollator = new Intl.Collator('en', { numeric: true });

export function rejectOutdatedApps(context: ServerContext): RequestHandler {
  return (request, _response, next) => {
    const { minimumAppVersion } = context;
    const version = request.get(APP_VERSION_HEADER) ?? VERSION_WITHOUT_HEADER;
    if (!VERSION_PATTERN.test(version)) {
      throw new RequestError(
        'malformed_request',
        `${APP_VERSION_HEADER} must have the form major.minor.patch`,
      );
    }
    // A monitor that calls /health sends no version.
    if (
      request.path !== '/health' &&
      versionCollator.compare(version, minimumAppVersion) < 0
    ) {
      throw new RequestError(
        'app_outdated',
        `${APP_VERSION_HEADER} is ${version}; the minimum is ${minimumAppVersion}`,
      );
    }
    next();
  };
}
