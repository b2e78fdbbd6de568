import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import type { ReportCase } from '@/libs/hooks/admin/useDesk';
import { useCommonText } from '@/libs/i18n/common';
import { useDeskText } from '@/libs/i18n/desk';
import { useFormat } from '@/libs/i18n/format';
import { colors, radius, space } from '@/styles/theme';

interface Props {
  report: ReportCase;
  onUphold: () => unknown;
  onDismiss: () => unknown;
  onSuspend: () => unknown;
}

function ReportedText({ content }: { content: NonNullable<ReportCase['content']> }) {
  const { photo } = useCommonText();
  return (
    <Stack gap="xs" style={styles.quote}>
      {content.title !== undefined && <Text variant="subheading">{content.title}</Text>}
      <Text selectable>{content.text}</Text>
      <Row wrap>
        {content.images.map((url, index) => (
          <Picture key={url} url={url} width={140} fit="contain" label={photo(index + 1)} />
        ))}
      </Row>
    </Stack>
  );
}

export function ReportCard({ report, onUphold, onDismiss, onSuspend }: Props) {
  const { reports: t, members } = useDeskText();
  const format = useFormat();
  const { targetType, author, content, reports, status } = report;
  const aboutMember = targetType === 'user';
  return (
    <Card gap="md">
      <Row wrap>
        <Badge tone="info">{t.targets[targetType]}</Badge>
        <Text variant="label">{author?.nickname ?? t.formerMember}</Text>
        {author?.suspendedAt && <Badge tone="error">{members.suspended}</Badge>}
        {content?.hidden && <Badge tone="warning">{t.hidden}</Badge>}
      </Row>
      {content ? <ReportedText content={content} /> : !aboutMember && <Text color="muted">{t.deleted}</Text>}
      <Stack gap="xs">
        <Text variant="label">{t.count(reports.length)}</Text>
        {reports.map(({ id, reason, reporterNickname, createdAt }) => (
          <Text key={id}>
            {reason}{' '}
            <Text variant="small" color="muted">
              {[reporterNickname, format.ago(createdAt)].filter(Boolean).join(' · ')}
            </Text>
          </Text>
        ))}
      </Stack>
      <Row wrap justify="flex-end">
        {!aboutMember && author && !author.suspendedAt && (
          <Button needsNetwork variant="link" label={members.suspend} onPress={onSuspend} />
        )}
        {status === 'open' && (
          <>
            <Button small needsNetwork variant="secondary" label={t.dismiss} onPress={onDismiss} />
            <Button
              small
              needsNetwork
              variant="danger"
              label={aboutMember ? members.suspend : t.remove}
              onPress={onUphold}
            />
          </>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  quote: { padding: space.md, borderRadius: radius.field, backgroundColor: colors.mist },
});
