import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Picture } from '@/components/ui/Picture';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { openPdf } from '@/libs/device/openPdf';
import { usePrivateDocument } from '@/libs/hooks/care/caregiver/useOperatorCare';
import { useCareAdminText } from '@/libs/i18n/careAdmin';
import { sizes } from '@/styles/theme';

/** An applicant's file: a picture in place, or a button for a PDF. */
export function PrivateDocument({ name, url }: { name: string; url: string }) {
  const t = useCareAdminText().record;
  return (
    <Card>
      <Text variant="label">{name}</Text>
      <QueryView query={usePrivateDocument(url)} skeleton={<Skeleton height={160} />}>
        {(data) =>
          data.startsWith('data:image/') ? (
            <Picture fluid url={data} width={sizes.column} ratio={1.4} fit="contain" label={name} />
          ) : (
            <Button
              variant="secondary"
              icon="document-outline"
              label={t.open(name)}
              onPress={() => openPdf(data, name)}
            />
          )
        }
      </QueryView>
    </Card>
  );
}
