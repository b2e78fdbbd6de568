import { freeOn } from '@dodam/domain/rules/care/availability';
import { useState } from 'react';
import { FreeTimesCard } from '@/components/care/finding/FreeTimesCard';
import { Checks, Introduction } from '@/components/care/finding/ProfileFacts';
import { ReviewCard } from '@/components/care/finding/ReviewCard';
import { MoreMenu } from '@/components/community/MoreMenu';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { hasCode } from '@/libs/api/errors';
import { firstFreeDay, useCaregiver, useFreeTimes, useToggleSaved } from '@/libs/hooks/care/useCaregivers';
import { useMoreMenu } from '@/libs/hooks/community/useMoreMenu';
import { useMe } from '@/libs/hooks/useMe';
import { useFindingText } from '@/libs/i18n/care';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { useFormat } from '@/libs/i18n/format';
import { today } from '@/libs/stores/clock';
import { spanOfTime, wishedTime } from '@/libs/utils/careTime';

export default function CaregiverScreen({ route, navigation }: ScreenProps<'Caregiver'>) {
  const { profile: t, saved } = useFindingText();
  const common = useCommonText();
  const f = useFormat();
  const { id, ...wish } = route.params;
  const query = useCaregiver(id);
  const times = useFreeTimes([id]);
  const toggleSaved = useToggleSaved();
  const searched = wishedTime(wish);
  const [picked, pick] = useState(searched?.date);
  const date = picked ?? firstFreeDay((day) => freeOn(times.free, day).length > 0) ?? today();
  const shown = hasCode(query.error, 'not_found') ? undefined : query.data;
  const menu = useMoreMenu();
  const other = id !== useMe().id && shown;
  const more = useCommunityText().menu.more;

  function request() {
    const when = searched ? spanOfTime({ ...searched, date }) : picked && { date: picked };
    navigation.navigate('BookingRequest', { ...wish, ...when, ids: id });
  }

  return (
    <Screen
      title={t.title}
      savedAt={query.dataUpdatedAt}
      actions={[
        other && {
          icon: other.saved ? 'heart' : 'heart-outline',
          label: other.saved ? saved.unsave : saved.save,
          onPress: () => toggleSaved(other),
        },
        other && {
          icon: 'ellipsis-vertical',
          label: more,
          onPress: () =>
            menu.open({
              targetType: 'user',
              targetId: id,
              member: { id, nickname: other.nickname },
              onBlocked: navigation.goBack,
            }),
        },
      ]}
      footer={
        shown && (
          <>
            {!shown.bookable && <Banner tone="warning">{t.notBookable}</Banner>}
            <Row gap="md" wrap>
              <Stack accessible gap="none">
                <Text variant="heading">{f.won(shown.hourlyRate)}</Text>
                <Text variant="small" color="muted">
                  {t.perHour}
                </Text>
              </Stack>
              <Stack style={{ flexGrow: 1 }}>
                <Button label={t.request} onPress={request} disabled={!shown.bookable} needsNetwork />
              </Stack>
            </Row>
          </>
        )
      }
    >
      <QueryView query={query}>
        {(caregiver) => (
          <>
            <Introduction caregiver={caregiver} />
            {caregiver.bookable && <FreeTimesCard times={times} date={date} onSelect={pick} />}
            <Section
              title={t.reviews}
              action={
                caregiver.ratingCount > caregiver.reviews.length
                  ? {
                      label: common.seeAll,
                      onPress: () => navigation.navigate('CaregiverReviews', { id }),
                    }
                  : undefined
              }
            />
            {caregiver.reviews.length === 0 && <Text color="muted">{t.noReviews}</Text>}
            {caregiver.reviews.map((review) => (
              <ReviewCard
                key={review.id}
                review={review}
                onMore={() => menu.open({ targetType: 'review', targetId: review.id })}
              />
            ))}
            <Checks caregiver={caregiver} />
          </>
        )}
      </QueryView>
      <MoreMenu menu={menu} />
    </Screen>
  );
}
