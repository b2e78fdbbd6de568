import type { ProductReview } from '@dodam/domain/schemas/shop/reviews';
import { useMoreMenu } from '@/libs/hooks/community/useMoreMenu';
import { useMe } from '@/libs/hooks/useMe';
import { useShopText } from '@/libs/i18n/shop/browsing';
import { confirm } from '@/libs/stores/dialog';
import { useRemoveProductReview } from './useReviews';
import { useNavigation } from '@react-navigation/native';

/** Report and block for another's review; edit and delete for one's own. */
export function useReviewMenu() {
  const { reviews: t } = useShopText();
  const navigation = useNavigation();
  const me = useMe();
  const menu = useMoreMenu();
  const removal = useRemoveProductReview();

  function open({ id, productId, authorId, author: { nickname } }: ProductReview) {
    const own = {
      edit: () => navigation.navigate('ProductReviewEditor', { id: productId }),
      async remove() {
        if (await confirm({ title: t.removeAsk, action: t.remove, danger: true }))
          await removal.mutateAsync({ params: { id: productId } });
      },
    };
    menu.open({
      targetType: 'product_review',
      targetId: id,
      member: nickname === null ? undefined : { id: authorId, nickname },
      own: authorId === me.id ? own : undefined,
    });
  }

  return { menu, open };
}
