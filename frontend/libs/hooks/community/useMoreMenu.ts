import { addBlock } from '@dodam/domain/endpoints/account/profile';
import { sendReport } from '@dodam/domain/endpoints/account/reports';
import type { ReportTarget } from '@dodam/domain/rules/account/reports';
import { useState } from 'react';
import { queryClient } from '@/libs/api/queryClient';
import { useCommunityText } from '@/libs/i18n/community';
import { confirm } from '@/libs/stores/dialog';
import { toast } from '@/libs/utils/toast';
import { useApiMutation } from '../useApi';

export interface MenuSubject {
  targetType: ReportTarget;
  targetId: string;
  /** Who wrote it, or the member in question. With it, they can be reported and blocked too. */
  member?: { id: string; nickname: string };
  /** Leaves a screen that the block takes away. */
  onBlocked?: () => void;
  /** For the person's own text, in place of reporting and blocking. */
  own?: { edit: () => unknown; remove: () => unknown };
}

export type MoreMenuState = ReturnType<typeof useMoreMenu>;

/** One for a screen: `<MoreButton onPress={() => menu.open(subject)} />` anywhere, and one `<MoreMenu menu={menu} />`. */
export function useMoreMenu() {
  const t = useCommunityText().menu;
  const [subject, setSubject] = useState<MenuSubject>();
  const report = useApiMutation(sendReport);
  const block = useApiMutation(addBlock);
  const close = () => setSubject(undefined);

  return {
    subject,
    open: (opened: MenuSubject) => setSubject(opened),
    close,
    async report(targetType: ReportTarget, targetId: string, reason: string) {
      await report.mutateAsync({ body: { targetType, targetId, reason } });
      close();
      toast(t.sent);
      // This may have been the report that hid it.
      void queryClient.invalidateQueries();
    },
    async block({ id, nickname }: NonNullable<MenuSubject['member']>) {
      close();
      const question = {
        title: t.block(nickname),
        message: t.blockNote,
        action: t.blockAction,
        danger: true,
      };
      if (!(await confirm(question))) return;
      await block.mutateAsync({ params: { userId: id } });
      toast(t.blocked(nickname));
      subject?.onBlocked?.();
      // A block reaches posts, comments, reviews and care search alike.
      void queryClient.invalidateQueries();
    },
  };
}
