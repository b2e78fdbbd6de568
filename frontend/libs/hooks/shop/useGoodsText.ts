import { categoryName, inLanguage } from '@dodam/domain/rules/shop/catalog';
import type { ProductOption } from '@dodam/domain/schemas/shop/products';
import { useLanguage } from '@/libs/stores/settings';

interface Titled {
  title: string;
  titleEn: string | null;
}

interface WithOption {
  optionLabel: string | null;
  optionLabelEn: string | null;
}

/** The operator's own words, in English where they were given. */
export function useGoodsText() {
  const language = useLanguage();
  const pick = (text: string, english: string | null) => inLanguage(language, text, english);
  return {
    pick,
    title: (goods: Titled) => pick(goods.title, goods.titleEn),
    label: (option: ProductOption) => pick(option.label, option.labelEn),
    option: (line: WithOption) => pick(line.optionLabel ?? '', line.optionLabelEn),
    category: (category: string) => categoryName(category, language),
  };
}
