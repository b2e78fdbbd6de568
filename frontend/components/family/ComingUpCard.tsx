import { inLanguage } from '@dodam/domain/rules/shop/catalog';
import type { ComingUp } from '@dodam/domain/schemas/family/overview';
import { bookingTones } from '@/components/care/booking/StatusBadges';
import { orderTones } from '@/components/shop/orders/OrderBadge';
import { Badge } from '@/components/ui/Badge';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';

export function ComingUpCard({ bookings, orders, onOpen }: ComingUp & { onOpen: (link: string) => void }) {
  const { comingUp: t } = useFamilyText();
  const format = useFormat();
  if (bookings.length + orders.length === 0) return null;
  return (
    <Section title={t.title}>
      <MenuCard>
        {bookings.map(({ id, nickname, side, status, startAt, endAt, unreadMessages }) => (
          <MenuRow
            key={id}
            icon="heart"
            label={nickname}
            note={format.period(startAt, endAt) + (unreadMessages > 0 ? `\n${t.unread(unreadMessages)}` : '')}
            value={
              <Badge tone={bookingTones[status]}>
                {status === 'requested' && side === 'caregiver' ? t.toAnswer : t.booking[status]}
              </Badge>
            }
            onPress={() => onOpen(`/bookings/${id}`)}
          />
        ))}
        {orders.map(({ id, status, title, titleEn, lineCount }) => {
          const first = inLanguage(format.language, title, titleEn);
          return (
            <MenuRow
              key={id}
              icon="cube"
              label={lineCount > 1 ? t.andMore(first, lineCount - 1) : first}
              value={<Badge tone={orderTones[status]}>{t.order[status]}</Badge>}
              onPress={() => onOpen(`/orders/${id}`)}
            />
          );
        })}
      </MenuCard>
    </Section>
  );
}
