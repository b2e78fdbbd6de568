import type { ImportResult } from '@dodam/domain/schemas/admin/catalogImport';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { errorSentence, isRefusal } from '@/libs/api/errors';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useDeskText } from '@/libs/i18n/desk';
import { useFormat } from '@/libs/i18n/format';

export function ImportPreview({
  result: { created, updated, preview, ignoredColumns },
}: {
  result: ImportResult;
}) {
  const t = useDeskText().sheet;
  const { won } = useFormat();
  const goods = useGoodsText();
  return (
    <Section title={t.summary(created, updated)}>
      {ignoredColumns.length > 0 && <Banner tone="warning">{t.ignored(ignoredColumns.join(', '))}</Banner>}
      <MenuCard>
        {preview.map(({ sku, title, category, price, stock, options, isNew }) => (
          <MenuRow
            key={sku}
            label={title}
            note={[sku, goods.category(category), won(price), isNew && t.stock(stock), options.join(', ')]
              .filter(Boolean)
              .join(' · ')}
            value={<Badge tone={isNew ? 'good' : 'info'}>{isNew ? t.isNew : t.isKnown}</Badge>}
          />
        ))}
      </MenuCard>
      {preview.length < created + updated && <Text color="muted">{t.firstOnly(preview.length)}</Text>}
    </Section>
  );
}

export function ImportErrors({ error }: { error: unknown }) {
  const t = useDeskText().sheet;
  const rows = (isRefusal(error) ? (error.problem?.errors ?? []) : []).flatMap(({ row, detail }) =>
    row === undefined ? [] : { row, detail },
  );
  return (
    <>
      <Banner tone="error">{errorSentence(error)}</Banner>
      {rows.length > 0 && (
        <MenuCard>
          {rows.map(({ row, detail }, index) => (
            <MenuRow key={index} label={t.row(row)} note={detail} />
          ))}
        </MenuCard>
      )}
    </>
  );
}
