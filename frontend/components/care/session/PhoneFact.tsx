import { Button } from '@/components/ui/Button';
import { dial } from '@/libs/device/phone';
import { useSessionText } from '@/libs/i18n/care';
import { Fact } from '../Fact';

export function PhoneFact({ label, phone }: { label: string; phone: string }) {
  const t = useSessionText();
  const button = (
    <Button
      small
      variant="secondary"
      label={t.call}
      spoken={`${t.call}: ${label}`}
      onPress={() => dial(phone)}
    />
  );
  return (
    <Fact icon="call" label={label} trailing={button}>
      {phone}
    </Fact>
  );
}
