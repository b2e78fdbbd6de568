import { create } from 'zustand';

/** A link that waits for the navigator, which exists only after sign-in and setup. */
export const usePendingLink = create<{ link: string | null }>(() => ({ link: null }));

/** Opens a path such as `/orders/{id}`, or a `dodam://` address, as soon as it can be opened. */
export const openLink = (link: string): void => usePendingLink.setState({ link });
