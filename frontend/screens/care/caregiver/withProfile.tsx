import type { CaregiverRecord } from '@dodam/domain/schemas/care/applications';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMyCaregiver } from '@/libs/hooks/care/caregiver/useMyCaregiver';
import { useCaregiverText } from '@/libs/i18n/caregiver';
import type { ComponentType } from 'react';

type Navigation = Pick<ScreenProps<keyof AppRoutes>['navigation'], 'goBack' | 'navigate'>;

export interface ProfileScreenProps {
  profile: CaregiverRecord;
  navigation: Navigation;
}

/** Makes a screen that opens once the caregiver's profile has loaded. A visitor with none is invited to apply. */
export function withProfile(Content: ComponentType<ProfileScreenProps>) {
  return function ProfileScreen({ navigation }: { navigation: Navigation }) {
    const t = useCaregiverText();
    const mine = useMyCaregiver();
    if (mine.data?.profile) return <Content profile={mine.data.profile} navigation={navigation} />;
    const apply = { label: t.earn, onPress: () => navigation.navigate('CaregiverHome') };
    return (
      <Screen>
        <QueryView query={mine}>
          {() => <EmptyState icon="sparkles-outline" title={t.intro.title} action={apply} />}
        </QueryView>
      </Screen>
    );
  };
}
