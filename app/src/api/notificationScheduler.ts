const pendingNotifications: (() => void)[] = [];

function flushNotifications(): void {
  pendingNotifications.splice(0).forEach(notify => notify());
}

/**
 * Runs every waiting notification of the query cache in one task, so React renders once. By default each has its
 * own task and render, and the photos of 100 rows then exceed React's limit of 50 nested updates.
 */
export function scheduleNotification(notify: () => void): void {
  pendingNotifications.push(notify);
  setTimeout(flushNotifications, 0);
}
