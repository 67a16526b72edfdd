/** Registers the push token, and opens the screen of a tapped notification. */
export function usePushNotifications(): void {
  // STUB(notifications)
}
