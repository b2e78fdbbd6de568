import { useState } from 'react';
import { RadioRows } from '@/components/ui/Choices';
import { MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Overlay';
import { useAccountText } from '@/libs/i18n/account';
import { useLanguage, useSettings } from '@/libs/stores/settings';

// Each language is named in itself, so that it can be found from the other.
const names = { ko: '한국어', en: 'English' };

export function LanguageRow() {
  const { my: t } = useAccountText();
  const [open, setOpen] = useState(false);
  const chosen = useSettings((settings) => settings.language);
  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t.language}
        value={names[useLanguage()]}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={t.language} onClose={() => setOpen(false)}>
        <RadioRows
          label={t.language}
          options={
            [
              { value: null, label: t.deviceLanguage },
              { value: 'ko', label: names.ko },
              { value: 'en', label: names.en },
            ] as const
          }
          value={chosen}
          onChange={(language) => {
            useSettings.setState({ language });
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
