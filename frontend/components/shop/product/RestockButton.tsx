import { Button } from '@/components/ui/Button';
import { useShopText } from '@/libs/i18n/shop/browsing';

interface Props {
  waiting: boolean;
  onChange: (wanted: boolean) => unknown;
  variant?: 'secondary' | 'link';
}

export function RestockButton({ waiting, onChange, variant = 'link' }: Props) {
  const { restock: t } = useShopText();
  return (
    <Button
      needsNetwork
      variant={variant}
      label={waiting ? t.stop : t.ask}
      onPress={() => onChange(!waiting)}
    />
  );
}
