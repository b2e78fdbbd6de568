import { canAskReturn, returnableQty, returnDeadline } from '@dodam/domain/rules/shop/returns';
import type { Order } from '@dodam/domain/schemas/shop/orders';
import { clsx } from 'clsx';
import { PhotoRow } from '@/components/ui/Attachments';
import { Card } from '@/components/ui/Card';
import { RadioRows } from '@/components/ui/Choices';
import { FormError, FormText } from '@/components/ui/Form';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import type { ReturnForm } from '@/libs/hooks/shop/useReturnForm';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { serverNow } from '@/libs/stores/clock';
import { LineRow } from './LineRow';

export function ReturnFields({ order, form }: { order: Order; form: ReturnForm }) {
  const { returns: t } = useOrderText();
  const common = useCommonText();
  const format = useFormat();
  const goods = useGoodsText();
  const grounds = [false, true].map((fault) => ({
    value: fault,
    label: fault ? t.fault : t.changedMind,
    note: t.until(format.dateTime(returnDeadline(order.deliveredAt ?? 0, fault))),
    disabled: !canAskReturn(order, fault, serverNow()),
  }));

  return (
    <>
      <Card>
        <Section title={t.which}>
          {order.lines.map((line) => (
            <Stack key={line.id} gap="xs">
              <LineRow line={line} />
              <Row justify="flex-end">
                <Text variant="small" color="muted">
                  {t.units}
                </Text>
                <Stepper
                  label={clsx(goods.title(line), goods.option(line))}
                  min={0}
                  max={returnableQty(order, line.id)}
                  value={form.lines.find(({ lineId }) => lineId === line.id)?.qty ?? 0}
                  onChange={(qty) => form.setQty(line.id, qty)}
                />
              </Row>
            </Stack>
          ))}
        </Section>
      </Card>
      <Card gap="md">
        <Section title={t.why}>
          <RadioRows label={t.why} options={grounds} value={form.isFault} onChange={form.setFault} />
        </Section>
        <FormText multiline control={form.control} name="reason" label={t.reason} />
        <PhotoRow label={common.optional(useShopText().photos)} uploads={form.photos} />
      </Card>
      <FormError control={form.control} />
    </>
  );
}
