import { MAX_DELIVERY_NOTE } from '@dodam/domain/rules/shop/checkout';
import { useState } from 'react';
import { RadioRows } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { useOrderText } from '@/libs/i18n/shop/buying';
import { fieldBox } from '@/styles/theme';

export function DeliveryNote({ value, onChange }: { value: string; onChange: (note: string) => void }) {
  const { checkout: t } = useOrderText();
  const [choosing, setChoosing] = useState(false);
  const [writing, setWriting] = useState(false);
  const shown = writing ? t.ownNote : value || t.noNote;
  const options = [
    { value: '', label: t.noNote },
    ...t.notes.map((note) => ({ value: note, label: note })),
    { value: null, label: t.ownNote },
  ];

  function choose(note: string | null) {
    setChoosing(false);
    setWriting(note === null);
    if (note !== null || !writing) onChange(note ?? '');
  }

  return (
    <>
      <Touchable label={`${t.note}: ${shown}`} onPress={() => setChoosing(true)} style={fieldBox}>
        <Text grow>{shown}</Text>
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
      {writing && (
        <TextField
          hideLabel
          label={t.noteField}
          value={value}
          maxLength={MAX_DELIVERY_NOTE}
          onChangeText={onChange}
        />
      )}
      <Sheet open={choosing} title={t.note} onClose={() => setChoosing(false)}>
        <RadioRows label={t.note} options={options} value={writing ? null : value} onChange={choose} />
      </Sheet>
    </>
  );
}
