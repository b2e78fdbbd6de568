import { MAX_QTY } from '@dodam/domain/rules/shop/checkout';
import type { FamilyWarning } from '@dodam/domain/rules/shop/family';
import type { CartLine } from '@dodam/domain/schemas/shop/cart';
import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';
import { FamilyWarnings } from '@/components/shop/product/FamilyWarnings';
import { RestockButton } from '@/components/shop/product/RestockButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Countdown } from '@/components/ui/Countdown';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useCommonText } from '@/libs/i18n/common';
import { useFormat } from '@/libs/i18n/format';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { useOnline } from '@/libs/stores/connection';
import { confirm } from '@/libs/stores/dialog';
import { space } from '@/styles/theme';

interface Props {
  line: CartLine;
  warnings: FamilyWarning[];
  onOpen: () => void;
  /** 0 removes the line. */
  onQty: (qty: number) => void;
  onAlert: (wanted: boolean) => unknown;
}

export function CartLineCard({ line, warnings, ...actions }: Props) {
  const { cart: t } = useOrderText();
  const common = useCommonText();
  const goods = useGoodsText();
  const online = useOnline();
  const { problem, deal } = line;
  const title = goods.title(line);
  const option = goods.option(line);

  async function remove() {
    if (await confirm({ title: t.removeAsk, message: clsx(title, option), action: t.remove }))
      actions.onQty(0);
  }

  return (
    <Card>
      <Row align="flex-start" gap="none">
        <Touchable onPress={actions.onOpen} style={styles.goods}>
          <Picture url={line.image} width={72} style={problem && styles.faded} />
          <Stack gap="xs" grow>
            <Text variant="subheading" color={problem ? 'muted' : 'text'}>
              {title}
            </Text>
            {option ? (
              <Text variant="small" color="muted">
                {option}
              </Text>
            ) : null}
            {problem && <Badge tone="warning">{t.problems[problem]}</Badge>}
            {!problem && deal && (
              <Badge>
                <Countdown until={deal.endsAt} wording={t.deal} />
              </Badge>
            )}
          </Stack>
        </Touchable>
        <View style={styles.remove}>
          <IconButton
            icon="close"
            size={20}
            color="text"
            label={common.remove(title)}
            disabled={!online}
            onPress={remove}
          />
        </View>
      </Row>
      {problem ? <Remedy line={line} {...actions} /> : <Amount line={line} onQty={actions.onQty} />}
      <FamilyWarnings warnings={warnings} />
    </Card>
  );
}

function Amount({ line, onQty }: Pick<Props, 'line' | 'onQty'>) {
  const { cart: t } = useOrderText();
  const { won } = useFormat();
  const { qty, unitPrice, listPrice, deal } = line;
  return (
    <>
      <Row justify="space-between" wrap>
        <Stepper
          label={useGoodsText().title(line)}
          value={qty}
          max={Math.min(line.available, MAX_QTY)}
          disabled={!useOnline()}
          onChange={onQty}
        />
        <Row align="baseline" gap="xs">
          {unitPrice < listPrice && (
            <Text variant="small" color="muted" strike>
              {won(listPrice * qty)}
            </Text>
          )}
          <Text variant="subheading" weight="bold">
            {won(unitPrice * qty)}
          </Text>
        </Row>
      </Row>
      {deal && qty > deal.allowance && (
        <Text variant="small" color="muted">
          {t.overLimit(deal.allowance)}
        </Text>
      )}
    </>
  );
}

/** What a flagged line means for the order, and the one thing to do about it. */
function Remedy({ line, onOpen, onQty, onAlert }: Omit<Props, 'warnings'>) {
  const { cart: t } = useOrderText();
  const link = (label: string, onPress: () => void) => (
    <Button needsNetwork variant="link" {...{ label, onPress }} />
  );
  const remedies = {
    out_of_stock: <RestockButton waiting={line.restockAlert} onChange={onAlert} />,
    not_enough_stock: link(t.lowerTo(line.available), () => onQty(line.available)),
    option_removed: link(t.otherOption, onOpen),
    unavailable: link(t.remove, () => onQty(0)),
  };
  return (
    <Row justify="space-between" wrap style={styles.remedy}>
      <Text variant="small" color="muted">
        {t.leftOut}
      </Text>
      {line.problem && remedies[line.problem]}
    </Row>
  );
}

const styles = StyleSheet.create({
  goods: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  faded: { opacity: 0.6 },
  remove: { marginTop: -10, marginRight: -space.md },
  remedy: { marginBottom: -space.sm, marginTop: -space.xs },
});
