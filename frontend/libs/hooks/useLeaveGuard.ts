import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { commonNow } from '@/libs/i18n/common';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';
import { useScreenState } from './useScreenState';

export const confirmDiscard = (): Promise<boolean> => confirm({ ...commonNow().discard, danger: true });

/** Asks before leaving a screen with unsaved text. Call the returned function before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}

/** The guard of a form that goes back once it is saved. Call the returned function then, with what to tell the person. */
export function useLeaveAfterSave(unsaved: boolean): (note: string) => void {
  const allowLeaving = useLeaveGuard(unsaved);
  const { goBack } = useScreenState();
  return (note) => {
    allowLeaving();
    toast(note);
    goBack?.();
  };
}
