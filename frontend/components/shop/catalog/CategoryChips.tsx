import { Chip, ChipRow } from '@/components/ui/Chip';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useCommonText } from '@/libs/i18n/common';
import { useShopText } from '@/libs/i18n/shop/browsing';

interface Props {
  categories: string[] | undefined;
  value: string | undefined;
  onChange: (category: string | undefined) => void;
  scroll?: boolean;
}

export function CategoryChips({ categories = [], value, onChange, scroll }: Props) {
  const goods = useGoodsText();
  return (
    <ChipRow scroll={scroll} label={useShopText().categories}>
      <Chip label={useCommonText().all} selected={!value} onPress={() => onChange(undefined)} />
      {categories.map((name) => (
        <Chip
          key={name}
          label={goods.category(name)}
          selected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipRow>
  );
}
