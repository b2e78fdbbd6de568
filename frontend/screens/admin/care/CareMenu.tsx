import { useNavigation } from '@react-navigation/native';
import { MenuCard, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useCareAdminText } from '@/libs/i18n/careAdmin';

/** The care rows of the operator's menu. */
export function CareMenu() {
  const t = useCareAdminText();
  const { navigate } = useNavigation();
  return (
    <Section title={t.section}>
      <MenuCard>
        <MenuRow icon="people-outline" label={t.caregivers} onPress={() => navigate('AdminCaregivers')} />
        <MenuRow
          icon="alert-circle-outline"
          label={t.problems}
          onPress={() => navigate('AdminCareProblems')}
        />
        <MenuRow icon="calendar-outline" label={t.bookings} onPress={() => navigate('AdminBookings')} />
        <MenuRow icon="wallet-outline" label={t.payouts} onPress={() => navigate('AdminPayouts')} />
      </MenuCard>
    </Section>
  );
}
