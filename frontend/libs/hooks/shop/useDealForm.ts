import { DAY, MINUTE } from '@dodam/domain/rules/time';
import { dealInput } from '@dodam/domain/schemas/shop/editing';
import type { Deal } from '@dodam/domain/schemas/shop/products';
import { z } from 'zod';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useHasPassed, useNow } from '@/libs/hooks/useClock';
import { useLeaveAfterSave } from '@/libs/hooks/useLeaveGuard';
import { useShopOperatorText } from '@/libs/i18n/shop/operator';
import { confirm } from '@/libs/stores/dialog';
import { useDealEdits } from './useCatalogEditing';

const schema = dealInput.omit({ productId: true });
export type DealValues = z.input<typeof schema>;

export function useDealForm(productId: string, deal: Deal | undefined) {
  const { deals: t } = useShopOperatorText();
  const edits = useDealEdits();
  const started = useHasPassed(deal?.startsAt);
  const minute = useNow(MINUTE);
  const fresh = {
    perUserLimit: 2,
    startsAt: new Date(minute).toISOString(),
    endsAt: new Date(minute + DAY).toISOString(),
  };
  const form = useApiForm(schema, deal ?? fresh);
  const leave = useLeaveAfterSave(form.formState.isDirty);

  return {
    control: form.control,
    started,
    save: form.submit(async (body) => {
      await (deal
        ? edits.change({ params: { id: deal.id }, body })
        : edits.create({ body: { ...body, productId } }));
      leave(t.saved);
    }),
    async end(id: string) {
      if (!(await confirm({ title: t.end, message: t.endCost, action: t.end, danger: true }))) return;
      await edits.end({ params: { id } });
      leave(t.saved);
    },
  };
}
