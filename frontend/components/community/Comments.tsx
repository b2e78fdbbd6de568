import { commentInput, type PostComment } from '@dodam/domain/schemas/community/posts';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FormError, FormText } from '@/components/ui/Form';
import { FormSheet } from '@/components/ui/FormSheet';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { space } from '@/styles/theme';
import { Byline } from './Byline';
import { MoreButton } from './MoreMenu';

export function CommentRow({
  comment,
  byPoster,
  onMore,
}: {
  comment: PostComment;
  byPoster: boolean;
  onMore: () => void;
}) {
  const t = useCommunityText().post;
  const { stages } = useCommonText();
  const { nickname, stage } = comment.author;
  const badge = byPoster ? <Badge>{t.author}</Badge> : stage && <Badge tone="neutral">{stages[stage]}</Badge>;
  return (
    <Stack gap="none">
      <Byline written={comment} badge={badge}>
        <MoreButton about={nickname} onPress={onMore} />
      </Byline>
      <Text selectable style={styles.body}>
        {comment.body}
      </Text>
    </Stack>
  );
}

/** Pinned under the post. It grows with its text, up to four lines. */
export function CommentBox({
  control,
  onSend,
}: {
  control: Control<{ body: string }>;
  onSend: () => unknown;
}) {
  const t = useCommunityText().post;
  const body = useWatch({ control, name: 'body' });
  const rows = Math.min(4, body.split('\n').length + Math.floor(body.length / 20));
  return (
    <>
      <FormError control={control} />
      <Row align="flex-end">
        <Stack grow>
          <FormText
            control={control}
            name="body"
            label={t.comment}
            hideLabel
            multiline
            rows={rows}
            numberOfLines={rows}
          />
        </Stack>
        <Button small needsNetwork label={t.send} disabled={body.trim() === ''} onPress={onSend} />
      </Row>
    </>
  );
}

export function CommentSheet({
  body,
  onSave,
  onClose,
}: {
  body: string;
  onSave: (body: string) => Promise<unknown>;
  onClose: () => void;
}) {
  const { editComment } = useCommunityText().post;
  const { control, submit } = useApiForm(commentInput, { body });
  return (
    <FormSheet
      title={editComment}
      control={control}
      onSave={submit((values) => onSave(values.body).then(onClose))}
      onClose={onClose}
    >
      <FormText control={control} name="body" label={editComment} hideLabel multiline />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ body: { marginLeft: 32 + space.sm, marginRight: space.lg } });
