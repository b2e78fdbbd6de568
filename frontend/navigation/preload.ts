import { useEffect } from 'react';
import { loadScreen } from './lazyScreen';
import { routes } from './routes';

/** Where each step of buying, booking and posting leads. */
const NEXT: Record<string, (keyof AppRoutes)[]> = {
  Shop: ['Product'],
  Product: ['Cart', 'Checkout'],
  Cart: ['Checkout'],
  Checkout: ['Order'],
  Care: ['Caregiver'],
  Caregiver: ['BookingRequest'],
  BookingRequest: ['Booking'],
  // Drafts are for when the connection is gone, and then no code can be fetched.
  Community: ['PostEditor'],
};

// By then the screen has drawn and its own calls are on their way.
const SETTLED = 500;

/** Loads the code of the screens that follow this one, so that a tap waits for none. */
export function usePreloadAfter(screen: string): void {
  useEffect(() => {
    const names = NEXT[screen] ?? [];
    const timer = setTimeout(() => {
      // One that fails is loaded again when it is opened.
      void Promise.allSettled(
        names.flatMap((name) => routes[name] ?? []).map(({ load }) => loadScreen(load)),
      );
    }, SETTLED);
    return () => clearTimeout(timer);
  }, [screen]);
}
