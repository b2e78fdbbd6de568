import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Upload, Uploads } from '@/libs/hooks/useUploads';
import { useCommonText } from '@/libs/i18n/common';
import { useOnline } from '@/libs/stores/connection';
import { colors, fieldBox, radius } from '@/styles/theme';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Picture } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = FieldProps & { uploads: Uploads };

const TILE = 92;

const failureOf = ({ items }: Uploads) => items.find(({ failure }) => failure)?.failure;

function Status({ item, name, uploads }: { item: Upload; name: string; uploads: Uploads }) {
  const t = useCommonText();
  if (item.url) return null;
  if (!item.failure) return <ActivityIndicator aria-label={t.uploading} color={colors.rose} />;
  return (
    <IconButton
      icon="refresh"
      color="error"
      label={t.uploadAgain(name)}
      onPress={() => uploads.retry(item)}
    />
  );
}

export function PhotoRow({ uploads, error, ...field }: Props) {
  const t = useCommonText();
  const online = useOnline();
  const { items, max } = uploads;
  return (
    <Field {...field} error={failureOf(uploads) ?? error}>
      <Row wrap>
        {items.map((item, index) => (
          <View key={item.key}>
            <Picture url={item.file?.uri ?? item.url} width={TILE} label={t.photo(index + 1)} />
            {!item.url && (
              <View style={styles.veil}>
                <Status item={item} name={t.photo(index + 1)} uploads={uploads} />
              </View>
            )}
            <View style={styles.corner}>
              <View style={styles.disc} />
              <IconButton
                icon="close-circle"
                color="ink"
                label={t.remove(t.photo(index + 1))}
                onPress={() => uploads.remove(item)}
              />
            </View>
          </View>
        ))}
        {items.length < max && (
          <Touchable label={t.addPhoto} disabled={!online} onPress={uploads.addPhotos} style={styles.add}>
            <Icon name="camera-outline" size={26} color={online ? 'rose' : 'faint'} />
            <Text variant="caption" color="muted">{`${items.length}/${max}`}</Text>
          </Touchable>
        )}
      </Row>
    </Field>
  );
}

export function DocumentList({ uploads, error, ...field }: Props) {
  const t = useCommonText();
  return (
    <Field {...field} error={failureOf(uploads) ?? error}>
      {uploads.items.map((item, index) => {
        const name = item.file?.name ?? t.file(index + 1);
        return (
          <View key={item.key} style={fieldBox}>
            <Icon
              name={item.url ? 'checkmark-circle' : 'document-outline'}
              color={item.url ? 'good' : 'muted'}
            />
            <Text grow lines={1}>
              {name}
            </Text>
            <Status item={item} name={name} uploads={uploads} />
            <IconButton
              icon="close"
              size={20}
              color="muted"
              label={t.remove(name)}
              onPress={() => uploads.remove(item)}
            />
          </View>
        );
      })}
      {uploads.items.length < uploads.max && (
        <Button
          small
          needsNetwork
          variant="secondary"
          icon="attach"
          label={t.addFile}
          spoken={`${t.addFile}: ${field.label}`}
          onPress={uploads.addDocuments}
        />
      )}
    </Field>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  add: { ...fieldBox, ...centred, flexDirection: 'column', gap: 0, width: TILE, height: TILE },
  veil: {
    ...centred,
    position: 'absolute',
    inset: 0,
    borderRadius: radius.field,
    backgroundColor: colors.card,
    opacity: 0.8,
  },
  corner: { ...centred, position: 'absolute', top: -8, right: -8 },
  disc: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
});
