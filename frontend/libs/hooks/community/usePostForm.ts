import { MAX_POST_PHOTOS } from '@dodam/domain/rules/community/posts';
import { postInput } from '@dodam/domain/schemas/community/posts';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { savedValue } from '@/libs/stores/saved';
import { useApiForm } from '../useApiForm';
import { useUploads } from '../useUploads';
import { useSavePost, type PostValues } from './usePosts';

const draftOf = (postId = 'new') => savedValue<PostValues>(`draft.${postId}`);

/** `draft` is undefined while it is being read, and null if there is none. */
export function useStoredDraft(postId: string | undefined) {
  const [draft, setDraft] = useState<PostValues | null>();
  useEffect(() => {
    draftOf(postId)
      .read()
      .then(setDraft, () => setDraft(null));
  }, [postId]);
  return {
    draft,
    discard: () =>
      draftOf(postId)
        .erase()
        .then(() => setDraft(null)),
  };
}

const writingIn = ({ title, bodyHtml, images = [] }: Partial<PostValues>) =>
  JSON.stringify([title, bodyHtml, images]);

export type PostFormState = ReturnType<typeof usePostForm>;

/** A new post, or the one with `postId`. Each change is kept on the device until it is published. */
export function usePostForm(postId: string | undefined, original: PostValues, draft: PostValues | null) {
  const initial = draft ?? original;
  const form = useApiForm(postInput, initial);
  const uploads = useUploads({
    purpose: 'post',
    max: MAX_POST_PHOTOS,
    initial: initial.images,
    onChange: (urls) => form.setValue('images', urls),
  });
  const save = useSavePost();
  const published = useRef(false);
  const [kept, setKept] = useState<'saved' | 'notSaved'>();

  const { control, getValues } = form;
  const values = useWatch({ control });
  const changed = writingIn(values) !== writingIn(original);
  useEffect(() => {
    if (published.current) return;
    const store = draftOf(postId);
    (changed ? store.write(getValues()) : store.erase()).then(
      () => setKept(changed ? 'saved' : undefined),
      () => setKept('notSaved'),
    );
  }, [values, changed, postId, getValues]);

  /** `bodyHtml` comes straight from the editor, whose reports of changes lag behind the typing. */
  async function publish(bodyHtml: string, onPublished: () => void) {
    form.setValue('bodyHtml', bodyHtml);
    await form.submit(async (checked) => {
      await save(checked, postId);
      published.current = true;
      await draftOf(postId).erase().finally(onPublished);
    })();
  }

  return { control, uploads, kept, publish };
}
