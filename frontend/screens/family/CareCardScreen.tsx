import type { CareCard } from '@dodam/domain/schemas/account/children';
import { CareCardFields, useCareCardForm } from '@/components/family/CareCardFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useChildren } from '@/libs/hooks/account/useChildren';
import { useCareCard, useSaveCareCard } from '@/libs/hooks/family/useHousehold';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useCommonText } from '@/libs/i18n/common';
import { useFamilyText } from '@/libs/i18n/family';
import { useFormat } from '@/libs/i18n/format';
import { toast } from '@/libs/utils/toast';

function Editor({ title, card, onDone }: { title: string; card: CareCard; onDone: () => void }) {
  const t = useFamilyText();
  const { save: label } = useCommonText();
  const saveCard = useSaveCareCard();
  const form = useCareCardForm(card);
  const { isDirty, errors } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);

  const save = form.submit(async (body) => {
    await saveCard.mutateAsync({ params: { id: card.childId }, body });
    toast(t.saved);
    allowLeaving();
    onDone();
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError control={form.control} />
          {errors.acceptHealthNotes && <Banner tone="error">{errors.acceptHealthNotes.message}</Banner>}
          <Button needsNetwork label={label} onPress={save} />
        </>
      }
    >
      <Banner icon="lock-closed">{t.card.privacy}</Banner>
      <CareCardFields form={form} card={card} />
    </Screen>
  );
}

export default function CareCardScreen({ route: { params }, navigation }: ScreenProps<'CareCard'>) {
  const t = useFamilyText();
  const format = useFormat();
  const card = useCareCard(params.id);
  const child = useChildren().data?.items.find(({ id }) => id === params.id);
  const title = child ? t.card.title(format.childName(child)) : t.child.careCard;
  // The form starts from the server's card, or a saved copy could overwrite an allergy entered on another phone.
  const settled = card.isFetchedAfterMount || card.isPaused;
  if (card.data && settled) return <Editor title={title} card={card.data} onDone={navigation.goBack} />;
  return (
    <Screen title={title}>
      <QueryView query={{ ...card, data: undefined }}>{() => null}</QueryView>
    </Screen>
  );
}
