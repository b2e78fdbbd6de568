import { Banner } from '@/components/ui/Banner';
import { Countdown } from '@/components/ui/Countdown';
import { errorSentence, isRefusal } from '@/libs/api/errors';
import { useOrderText } from '@/libs/i18n/shop/buying';

interface Props {
  /** Why the last try did not go through, if it did not. */
  failure: unknown;
  /** Set while an unpaid order holds these goods. */
  holdEndsAt: string | undefined;
}

export function PaymentNotice({ failure, holdEndsAt }: Props) {
  const { checkout: t } = useOrderText();
  const hold = holdEndsAt && <Countdown until={holdEndsAt} wording={t.holding} />;
  if (!failure) return hold ? <Banner icon="time">{hold}</Banner> : null;
  // Only a refusal is sure to have charged nothing.
  if (!isRefusal(failure)) return <Banner tone="warning">{t.unsure}</Banner>;
  return (
    <Banner tone="error" title={errorSentence(failure)}>
      {hold}
    </Banner>
  );
}
