import { stages } from '@dodam/domain/schemas/account/users';
import { useState, type Ref } from 'react';
import { View } from 'react-native';
import { useController } from 'react-hook-form';
import { PhotoRow } from '@/components/ui/Attachments';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/Form';
import type { PostFormState } from '@/libs/hooks/community/usePostForm';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { BodyEditor, type BodyEditorHandle } from './BodyEditor';

interface Props {
  form: PostFormState;
  editor: Ref<BodyEditorHandle>;
  /** Gives the body's place on the page, to bring it above the keyboard. */
  onBodyFocus: (y: number) => void;
}

export function PostFields({ form: { control, uploads }, editor, onBodyFocus }: Props) {
  const t = useCommunityText().editor;
  const common = useCommonText();
  const stage = useController({ control, name: 'stageTag' }).field;
  const body = useController({ control, name: 'bodyHtml' });
  const [bodyTop, setBodyTop] = useState(0);

  return (
    <>
      <Field label={t.stage}>
        <ChipRow label={t.stage}>
          {stages.map((name) => (
            <Chip
              key={name}
              label={common.stages[name]}
              selected={name === stage.value}
              onPress={() => stage.onChange(name)}
            />
          ))}
        </ChipRow>
      </Field>
      <FormText control={control} name="title" label={t.title} />
      <View onLayout={({ nativeEvent }) => setBodyTop(nativeEvent.layout.y)}>
        <BodyEditor
          ref={editor}
          value={body.field.value}
          onChange={body.field.onChange}
          onFocus={() => onBodyFocus(bodyTop)}
          error={body.fieldState.error?.message}
        />
      </View>
      <PhotoRow
        label={common.optional(t.photos)}
        uploads={uploads}
        hint={uploads.ready ? undefined : t.photosPending}
      />
    </>
  );
}
