import { logInput, logKinds, type LogKind } from '@dodam/domain/schemas/care/sessions';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PhotoRow } from '@/components/ui/Attachments';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CareLog } from '@/libs/hooks/care/useCareLog';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useUploads } from '@/libs/hooks/useUploads';
import { useSessionText } from '@/libs/i18n/care';
import { useOnline } from '@/libs/stores/connection';
import { colors, fieldBox, space } from '@/styles/theme';

export const logIcons: Record<LogKind, IconName> = {
  meal: 'restaurant',
  nap: 'moon',
  diaper: 'water',
  play: 'extension-puzzle',
  note: 'create',
};

function EntrySheet({ onAdd, onClose }: { onAdd: CareLog['add']; onClose: () => void }) {
  const t = useSessionText().log;
  const form = useApiForm(logInput, { kind: 'note', note: '', photoUrl: null });
  const { field: kind } = useController({ control: form.control, name: 'kind' });
  const { field: photo } = useController({ control: form.control, name: 'photoUrl' });
  const uploads = useUploads({
    purpose: 'care_log',
    max: 1,
    onChange: ([url]) => photo.onChange(url ?? null),
  });
  const save = form.submit((values) =>
    uploads.ready ? onAdd(values).then(onClose) : form.setError('root', { message: t.photoNotReady }),
  );
  return (
    <FormSheet title={t.withNote} control={form.control} saveLabel={t.save} onSave={save} onClose={onClose}>
      <ChipRow label={t.title}>
        {logKinds.map((name) => (
          <Chip
            key={name}
            label={t.buttons[name]}
            selected={kind.value === name}
            onPress={() => kind.onChange(name)}
          />
        ))}
      </ChipRow>
      <FormText control={form.control} name="note" label={t.note} multiline rows={2} />
      <PhotoRow label={t.photoLabel} hint={t.private} uploads={uploads} />
    </FormSheet>
  );
}

/** One tap for the usual things, since the other hand holds a child. */
export function LogButtons({ onAdd }: { onAdd: CareLog['add'] }) {
  const t = useSessionText().log;
  const online = useOnline();
  const [writing, setWriting] = useState(false);
  return (
    <>
      <Row align="stretch">
        {logKinds
          .filter((kind) => kind !== 'note')
          .map((kind) => (
            <Touchable
              key={kind}
              label={t.add(t.buttons[kind])}
              disabled={!online}
              onPress={() => onAdd({ kind })}
              style={styles.tile}
            >
              {(running) => (
                <>
                  {running ? (
                    <ActivityIndicator aria-hidden size={24} color={colors.rose} />
                  ) : (
                    <Icon name={logIcons[kind]} size={24} color={online ? 'rose' : 'faint'} />
                  )}
                  <Text variant="label">{t.buttons[kind]}</Text>
                </>
              )}
            </Touchable>
          ))}
      </Row>
      <Button
        small
        needsNetwork
        variant="secondary"
        icon="camera-outline"
        label={t.withNote}
        onPress={() => setWriting(true)}
      />
      {writing && <EntrySheet onAdd={onAdd} onClose={() => setWriting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...fieldBox,
    flex: 1,
    flexDirection: 'column',
    gap: space.xs,
    paddingHorizontal: 0,
    paddingVertical: space.md,
  },
});
