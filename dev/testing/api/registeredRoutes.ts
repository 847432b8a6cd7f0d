import { createApp } from '@kulis/server/src/app';
import type { ServerContext } from '@kulis/server/src/context';

/** Returns every route of the Express app, sorted, in the form "GET /sales/{saleId}". */
export function listRegisteredRoutes(context: ServerContext): string[] {
  return createApp(context)
    .router.stack.flatMap(layer => layer.route ?? [])
    .map(
      route =>
        `${route.stack[0].method.toUpperCase()} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
    )
    .sort();
}
