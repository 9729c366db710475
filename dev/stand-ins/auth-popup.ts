const POLL_INTERVAL_MS = 50;

/** Opens `url` in a popup. Returns its address once it reaches `returnUrl`, or null if closed. */
export function openAuthPopup(url: string, returnUrl: string): Promise<string | null> {
  const popup = window.open(url, '_blank', 'popup,width=420,height=720');
  if (!popup) return Promise.reject(new Error('The browser blocked the OAuth popup.'));

  return new Promise((resolve) => {
    // Polling closes the popup before it starts a second copy of the app on the same storage.
    const timer = setInterval(() => {
      const address = readAddress(popup);
      const link = address?.startsWith(returnUrl) ? address : null;
      if (!link && !popup.closed) return;
      clearInterval(timer);
      popup.close();
      resolve(link);
    }, POLL_INTERVAL_MS);
  });
}

/** Returns null while the popup shows another origin, whose address is not readable. */
function readAddress(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}
