// Safari on an iPhone has no notifications to refuse, and the app's own banner needs none.
const mustAsk = (): boolean => 'Notification' in window

export async function isAllowed(): Promise<boolean> {
  return !mustAsk() || Notification.permission === 'granted'
}

export async function ask(): Promise<void> {
  if (mustAsk()) await Notification.requestPermission()
}

export async function openSettings(): Promise<void> {
  throw new Error("A page can't open the browser's settings")
}
