import { Button } from '@/components/ui/Button';
import type { DealReminders } from '@/libs/hooks/shop/useDeals';
import { useShopText } from '@/libs/i18n/shop/browsing';

interface Props {
  dealId: string;
  /** The product's title, to tell the buttons of a list apart. */
  about: string;
  reminders: DealReminders;
  variant?: 'secondary' | 'link';
}

export function RemindButton({ dealId, about, reminders, variant = 'secondary' }: Props) {
  const { deals: t } = useShopText();
  const on = reminders.has(dealId);
  const label = on ? t.reminding : t.remind;
  return (
    <Button
      small
      needsNetwork
      variant={variant}
      icon={on ? 'notifications' : 'notifications-outline'}
      label={label}
      spoken={`${label}: ${about}`}
      onPress={() => reminders.toggle(dealId)}
    />
  );
}
