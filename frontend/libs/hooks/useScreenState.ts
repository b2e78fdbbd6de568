import { createContext, use } from 'react';

interface ScreenState {
  /** False while another screen or tab covers this one. */
  focused: boolean;
  /** Absent on a tab's root. */
  goBack?: () => void;
}

export const ScreenStateContext = createContext<ScreenState>({ focused: true });

export const useScreenState = (): ScreenState => use(ScreenStateContext);
