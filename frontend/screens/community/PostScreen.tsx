import { commentInput, type Post, type PostComment } from '@dodam/domain/schemas/community/posts';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { Keyboard, Linking } from 'react-native';
import { CommentBox, CommentRow, CommentSheet } from '@/components/community/Comments';
import { MoreMenu } from '@/components/community/MoreMenu';
import { PostArticle } from '@/components/community/PostArticle';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { hasCode } from '@/libs/api/errors';
import { useComments } from '@/libs/hooks/community/useComments';
import { useMoreMenu, type MenuSubject } from '@/libs/hooks/community/useMoreMenu';
import { useLike, usePost, useRemovePost } from '@/libs/hooks/community/usePosts';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useLeaveGuard } from '@/libs/hooks/useLeaveGuard';
import { useMe } from '@/libs/hooks/useMe';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { confirm } from '@/libs/stores/dialog';

export default function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { id } = route.params;
  const { post: t, feed, menu: menuText } = useCommunityText();
  const common = useCommonText();
  const me = useMe();
  const query = usePost(id);
  const comments = useComments(id);
  const like = useLike();
  const removal = useRemovePost();
  const menu = useMoreMenu();
  const form = useApiForm(commentInput, { body: '' });
  const list = useRef<FlashListRef<PostComment>>(null);
  const [edited, setEdited] = useState<PostComment>();
  useLeaveGuard(form.formState.isDirty);

  const gone = hasCode(query.error, 'not_found');
  const post = gone ? undefined : query.data;
  const confirmDelete = (question: { title: string }) =>
    confirm({ ...question, action: common.delete, danger: true });

  function openMenu(targetType: 'post' | 'comment', written: Post | PostComment, own: MenuSubject['own']) {
    const { authorId, author } = written;
    menu.open({
      targetType,
      targetId: written.id,
      own: authorId === me.id ? own : undefined,
      member: authorId ? { id: authorId, nickname: author.nickname } : undefined,
      onBlocked: authorId === post?.authorId ? navigation.goBack : undefined,
    });
  }

  const openPostMenu = (shown: Post) =>
    openMenu('post', shown, {
      edit: () => navigation.navigate('PostEditor', { id }),
      remove: async () =>
        (await confirmDelete(t.deletePost)) &&
        removal.mutateAsync({ params: { id } }).then(navigation.goBack),
    });

  const openCommentMenu = (comment: PostComment) =>
    openMenu('comment', comment, {
      edit: () => setEdited(comment),
      remove: async () => (await confirmDelete(t.deleteComment)) && comments.remove(comment.id),
    });

  async function send() {
    // Ends a syllable in progress, which would otherwise come back into the emptied box.
    Keyboard.dismiss();
    await form.submit(async ({ body }) => {
      await comments.add(body);
      form.reset();
      requestAnimationFrame(() => list.current?.scrollToEnd());
    })();
  }

  // A link's words can differ from where it leads.
  const openLink = async (url: string) =>
    (await confirm({ ...t.openLink, message: url })) && Linking.openURL(url);

  return (
    <Screen
      title={t.title}
      scroll={!post}
      savedAt={query.dataUpdatedAt}
      actions={[
        post && { icon: 'ellipsis-horizontal', label: menuText.more, onPress: () => openPostMenu(post) },
      ]}
      footer={post && <CommentBox control={form.control} onSend={send} />}
    >
      {gone ? (
        <EmptyState icon="eye-off-outline" title={t.gone} note={t.goneNote} />
      ) : (
        <QueryView query={query}>
          {(shown) => (
            <EndlessList
              listRef={list}
              query={comments.list}
              onRefresh={query.refetch}
              keyOf={(comment) => comment.id}
              header={
                <>
                  <PostArticle post={shown} onLike={() => like(shown)} onLink={openLink} />
                  <Section title={feed.comments(shown.commentCount)} />
                </>
              }
              renderItem={(comment) => (
                <CommentRow
                  comment={comment}
                  byPoster={comment.authorId !== null && comment.authorId === shown.authorId}
                  onMore={() => openCommentMenu(comment)}
                />
              )}
              empty={<EmptyState icon="chatbubble-outline" title={t.noComments} note={t.noCommentsNote} />}
            />
          )}
        </QueryView>
      )}
      <MoreMenu menu={menu} />
      {edited && (
        <CommentSheet
          body={edited.body}
          onSave={(body) => comments.edit(edited.id, body)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}
