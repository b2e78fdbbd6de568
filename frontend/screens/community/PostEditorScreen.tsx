import type { Post } from '@dodam/domain/schemas/community/posts';
import { useRef } from 'react';
import { Keyboard, Platform, type ScrollView } from 'react-native';
import type { BodyEditorHandle } from '@/components/community/BodyEditor';
import { PostFields } from '@/components/community/PostFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/Form';
import { Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePostForm, useStoredDraft } from '@/libs/hooks/community/usePostForm';
import { usePost, type PostValues } from '@/libs/hooks/community/usePosts';
import { confirmDiscard } from '@/libs/hooks/useLeaveGuard';
import { useMe } from '@/libs/hooks/useMe';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';
import { toast } from '@/libs/utils/toast';

/** The one editor: of a new post, or of the post with `id`. */
export default function PostEditorScreen({ route, navigation }: ScreenProps<'PostEditor'>) {
  const t = useCommunityText().editor;
  const id = route.params?.id;
  const post = usePost(id);
  const { draft, discard } = useStoredDraft(id);

  if (draft === undefined || (id && !post.data)) {
    return (
      <Screen title={id ? t.editTitle : t.newTitle}>
        {id && <QueryView query={post}>{() => null}</QueryView>}
      </Screen>
    );
  }
  return (
    <Editor
      // Discarding the draft starts the form afresh.
      key={String(draft === null)}
      post={post.data}
      draft={draft}
      onDiscard={async () => (await confirmDiscard()) && discard()}
      onDone={navigation.goBack}
    />
  );
}

interface Props {
  post: Post | undefined;
  draft: PostValues | null;
  onDiscard: () => unknown;
  onDone: () => void;
}

function Editor({ post, draft, onDiscard, onDone }: Props) {
  const t = useCommunityText().editor;
  const { save } = useCommonText();
  const format = useFormat();
  const me = useMe();
  const { title = '', bodyHtml = '', images = [], stageTag = me.stage ?? 'toddler' } = post ?? {};
  const form = usePostForm(post?.id, { title, bodyHtml, images, stageTag }, draft);
  const editor = useRef<BodyEditorHandle>(null);
  const page = useRef<ScrollView>(null);
  const neighborhood = post?.neighborhood ?? me.neighborhood;

  async function publish() {
    Keyboard.dismiss();
    if (!editor.current) return;
    await form.publish(await editor.current.read(), () => {
      toast(t.published);
      onDone();
    });
  }

  return (
    <Screen
      title={post ? t.editTitle : t.newTitle}
      scrollRef={page}
      offlineNote={t.offline}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            needsNetwork
            label={post ? save : t.publish}
            disabled={!form.uploads.ready}
            onPress={publish}
          />
        </>
      }
    >
      {draft && (
        <Banner action={<Button small variant="secondary" label={t.discard} onPress={onDiscard} />}>
          {t.restored}
        </Banner>
      )}
      <Row justify="space-between" wrap>
        <Text variant="small" color="muted">
          {neighborhood && t.goesTo(format.neighborhood(neighborhood))}
        </Text>
        <Text variant="small" color={form.kept === 'notSaved' ? 'error' : 'good'}>
          {form.kept && t[form.kept]}
        </Text>
      </Row>
      <PostFields
        form={form}
        editor={editor}
        onBodyFocus={(y) => Platform.OS !== 'web' && page.current?.scrollTo({ y })}
      />
    </Screen>
  );
}
