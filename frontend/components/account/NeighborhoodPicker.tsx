import type { Neighborhood } from '@dodam/domain/schemas/account/neighborhoods';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { MenuCard } from '@/components/ui/Menu';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import type { NeighborhoodSearch } from '@/libs/hooks/account/useNeighborhoodSearch';
import { useAccountText } from '@/libs/i18n/account';
import { useLanguage } from '@/libs/stores/settings';
import { space } from '@/styles/theme';

interface Choice {
  value: string | undefined;
  onChange: (id: string) => void;
}

function Places({ places, value, onChange }: Choice & { places: Neighborhood[] }) {
  const korean = useLanguage() === 'ko';
  return (
    <MenuCard>
      {places.map((place) => (
        <Touchable
          key={place.id}
          role="radio"
          aria-checked={place.id === value}
          onPress={() => onChange(place.id)}
          style={styles.row}
        >
          <Stack gap="none" grow>
            <Text variant="subheading">{korean ? place.name : `${place.nameEn} ${place.name}`}</Text>
            <Text variant="small" color="muted">
              {korean ? `${place.province} ${place.district}` : `${place.districtEn}, ${place.provinceEn}`}
            </Text>
          </Stack>
          {place.id === value && <Icon name="checkmark-circle" size={24} />}
        </Touchable>
      ))}
    </MenuCard>
  );
}

export function NeighborhoodPicker({ search, ...choice }: Choice & { search: NeighborhoodSearch }) {
  const { neighborhood: t } = useAccountText();
  const { nearby, trouble } = search;
  return (
    <>
      <TextField
        hideLabel
        icon="search-outline"
        label={t.search}
        maxLength={50}
        value={search.text}
        onChangeText={search.setText}
      />
      {trouble && <Banner icon="location-outline">{t.trouble[trouble]}</Banner>}
      {trouble !== 'denied' && !nearby && (
        <Button
          small
          needsNetwork
          variant="secondary"
          icon="locate-outline"
          label={t.findMe}
          onPress={search.findMe}
        />
      )}
      {nearby ? (
        <Section title={t.nearby}>
          <Places places={nearby} {...choice} />
        </Section>
      ) : (
        <QueryView query={search.query}>
          {({ items }) =>
            items.length > 0 ? (
              <Places places={items} {...choice} />
            ) : (
              <EmptyState icon="map-outline" title={t.none} note={t.noneNote} />
            )
          }
        </QueryView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});
