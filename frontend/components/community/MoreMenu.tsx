import type { ReportTarget } from '@dodam/domain/rules/account/reports';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Overlay';
import type { MenuSubject, MoreMenuState } from '@/libs/hooks/community/useMoreMenu';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { ReportSheet } from './ReportSheet';

/** `about` names the author, to tell the buttons of a list apart. */
export function MoreButton({ about, onPress }: { about?: string; onPress: () => void }) {
  const t = useCommunityText().menu;
  const label = about ? t.moreFor(about) : t.more;
  return <IconButton icon="ellipsis-horizontal" color="muted" size={20} label={label} onPress={onPress} />;
}

/** Report and block, or edit and delete for the person's own text. Draws nothing until it is opened. */
export const MoreMenu = ({ menu }: { menu: MoreMenuState }) =>
  menu.subject ? <OpenMenu menu={menu} subject={menu.subject} /> : null;

function OpenMenu({ menu, subject }: { menu: MoreMenuState; subject: MenuSubject }) {
  const t = useCommunityText().menu;
  const common = useCommonText();
  const [reported, setReported] = useState<[ReportTarget, string]>();
  const { targetType, targetId, member, own } = subject;

  if (reported) {
    return (
      <ReportSheet
        title={t.report[reported[0]]}
        onSend={(reason) => menu.report(...reported, reason)}
        onClose={menu.close}
      />
    );
  }

  const closingFor = (action: () => unknown) => () => {
    menu.close();
    return action();
  };

  return (
    <Sheet open title={t.more} onClose={menu.close}>
      {own ? (
        <MenuCard>
          <MenuRow icon="create-outline" label={common.edit} onPress={closingFor(own.edit)} />
          <MenuRow icon="trash-outline" label={common.delete} onPress={closingFor(own.remove)} danger />
        </MenuCard>
      ) : (
        <MenuCard>
          <MenuRow
            icon="flag-outline"
            label={t.report[targetType]}
            onPress={() => setReported([targetType, targetId])}
          />
          {member && targetType !== 'user' && (
            <MenuRow
              icon="person-outline"
              label={t.report.user}
              onPress={() => setReported(['user', member.id])}
            />
          )}
          {member && (
            <MenuRow
              icon="ban-outline"
              label={t.block(member.nickname)}
              onPress={() => menu.block(member)}
              danger
            />
          )}
        </MenuCard>
      )}
    </Sheet>
  );
}
