/** Set by `npm run dev`. `npm run dev:demo` leaves it empty and uses the in-memory fake server. */
export const API_URL = process.env.EXPO_PUBLIC_DEV_API_URL ?? '';

export const IS_DEMO = API_URL === '';
