import { ReviewCard } from '@/components/care/finding/ReviewCard';
import { MoreMenu } from '@/components/community/MoreMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { EndlessList } from '@/components/ui/EndlessList';
import { Screen } from '@/components/ui/Screen';
import { useCaregiverReviews } from '@/libs/hooks/care/useCaregivers';
import { useMoreMenu } from '@/libs/hooks/community/useMoreMenu';
import { useFindingText } from '@/libs/i18n/care';

export default function CaregiverReviewsScreen({ route }: ScreenProps<'CaregiverReviews'>) {
  const t = useFindingText().profile;
  const menu = useMoreMenu();
  return (
    <Screen title={t.reviews} scroll={false}>
      <EndlessList
        query={useCaregiverReviews(route.params.id)}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="star-outline" title={t.noReviews} />}
        renderItem={(review) => (
          <ReviewCard
            review={review}
            onMore={() => menu.open({ targetType: 'review', targetId: review.id })}
          />
        )}
      />
      <MoreMenu menu={menu} />
    </Screen>
  );
}
