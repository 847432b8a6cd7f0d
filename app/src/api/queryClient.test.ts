import { notifyManager } from '@tanstack/react-query';

import { createQueryClient } from './queryClient';

test('two changed queries notify their subscribers before React renders in a microtask', async () => {
  const queryClient = createQueryClient();
  const events: string[] = [];
  queryClient.setQueryData(['first'], 0);
  queryClient.setQueryData(['second'], 0);
  queryClient.getQueryCache().subscribe(
    notifyManager.batchCalls(({ query }) => {
      events.push(query.queryKey[0]);
      void Promise.resolve().then(() => events.push('microtask'));
    }),
  );

  queryClient.setQueryData(['first'], 1);
  queryClient.setQueryData(['second'], 1);
  await new Promise<void>(resolve => setTimeout(resolve, 0));

  expect(events).toEqual(['first', 'second', 'microtask', 'microtask']);
});
