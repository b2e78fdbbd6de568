import { MAX_REVIEW_PHOTOS } from '@dodam/domain/rules/shop/catalog';
import { productReviewInput, type ProductReview } from '@dodam/domain/schemas/shop/reviews';
import { useController } from 'react-hook-form';
import { AwaitedScreen } from '@/components/shop/AwaitedScreen';
import { PhotoRow } from '@/components/ui/Attachments';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormError, FormText } from '@/components/ui/Form';
import { Stack } from '@/components/ui/Layout';
import { Picture } from '@/components/ui/Picture';
import { Screen } from '@/components/ui/Screen';
import { StarInput } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';
import { useProduct } from '@/libs/hooks/shop/useCatalog';
import { useGoodsText } from '@/libs/hooks/shop/useGoodsText';
import { useProductStanding } from '@/libs/hooks/shop/useInterests';
import { useSaveProductReview } from '@/libs/hooks/shop/useReviews';
import { useApiForm } from '@/libs/hooks/useApiForm';
import { useLeaveAfterSave } from '@/libs/hooks/useLeaveGuard';
import { useUploads } from '@/libs/hooks/useUploads';
import { useCommonText } from '@/libs/i18n/common';
import { useShopText } from '@/libs/i18n/shop/browsing';

export default function ProductReviewEditorScreen({ route: { params } }: ScreenProps<'ProductReviewEditor'>) {
  const { reviews: t } = useShopText();
  const standing = useProductStanding(params.id);
  const review = standing.data?.review ?? null;
  // A saved copy may predate the person's review, and the form would start from that.
  if (standing.data && standing.isFetchedAfterMount) return <Editor productId={params.id} review={review} />;
  return <AwaitedScreen title={t.write} query={standing} />;
}

function Editor({ productId, review }: { productId: string; review: ProductReview | null }) {
  const shop = useShopText();
  const t = shop.reviews;
  const common = useCommonText();
  const goods = useGoodsText();
  const product = useProduct(productId).data;
  const save = useSaveProductReview();
  const form = useApiForm(productReviewInput, { rating: review?.rating, text: review?.text ?? '' });
  const rating = useController({ control: form.control, name: 'rating' }).field;
  const photos = useUploads({ purpose: 'product_review', max: MAX_REVIEW_PHOTOS, initial: review?.photos });
  const leave = useLeaveAfterSave(form.formState.isDirty || photos.items.some(({ file }) => file));

  const post = form.submit(async (values) => {
    await save.mutateAsync({ params: { id: productId }, body: { ...values, photos: photos.urls } });
    leave(t.posted);
  });

  return (
    <Screen
      title={review ? t.edit : t.write}
      footer={<Button needsNetwork label={t.post} disabled={!rating.value || !photos.ready} onPress={post} />}
    >
      <Card>
        <Stack gap="sm" align="center">
          {product && <Picture url={product.images[0]} width={72} />}
          <Text variant="subheading" align="center">
            {product ? goods.title(product) : t.rating}
          </Text>
          <StarInput label={t.rating} value={rating.value} onChange={rating.onChange} />
        </Stack>
      </Card>
      <FormText multiline rows={5} control={form.control} name="text" label={t.text} />
      <PhotoRow label={common.optional(shop.photos)} uploads={photos} />
      <FormError control={form.control} />
    </Screen>
  );
}
