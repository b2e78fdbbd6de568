import { ImportErrors, ImportPreview } from '@/components/admin/ImportOutcome';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { saveTemplate, useCatalogImport } from '@/libs/hooks/admin/useCatalogImport';
import { useDeskText } from '@/libs/i18n/desk';

export default function CatalogImportScreen({ navigation }: ScreenProps<'CatalogImport'>) {
  const t = useDeskText().sheet;
  const { fileName, checking, saving, preview, saved, error, choose, confirm } = useCatalogImport();
  const chooseLabel = fileName ? t.chooseAnother : t.choose;

  return (
    <Screen
      wide
      title={t.title}
      footer={
        <>
          {preview && (
            <Button needsNetwork label={t.confirm(preview.created + preview.updated)} onPress={confirm} />
          )}
          {saved && <Button label={t.seeProducts} onPress={() => navigation.popTo('AdminProducts')} />}
          <Button
            needsNetwork
            variant={preview || saved ? 'link' : 'primary'}
            label={checking ? t.checking : chooseLabel}
            busy={checking}
            disabled={saving}
            onPress={choose}
          />
        </>
      }
    >
      <Card>
        <Text>{t.intro}</Text>
        <Text variant="small" color="muted">
          {t.limits}
        </Text>
        <Row>
          <Button
            small
            needsNetwork
            variant="secondary"
            icon="download-outline"
            label={t.template}
            onPress={saveTemplate}
          />
        </Row>
      </Card>
      {fileName !== undefined && (
        <Row>
          <Icon name="document-text-outline" />
          <Text variant="label">{fileName}</Text>
        </Row>
      )}
      {error && <ImportErrors error={error} />}
      {preview && <ImportPreview result={preview} />}
      {saved && <Banner tone="good">{t.done(saved.created, saved.updated)}</Banner>}
    </Screen>
  );
}
