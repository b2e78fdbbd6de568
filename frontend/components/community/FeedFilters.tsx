import { stages, type Stage } from '@dodam/domain/schemas/account/users';
import { feedScopes, type FeedScope } from '@dodam/domain/schemas/community/posts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { RadioRows } from '@/components/ui/Choices';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommonText } from '@/libs/i18n/common';
import { useCommunityText } from '@/libs/i18n/community';
import { sizes, space } from '@/styles/theme';

export interface FeedFilter {
  scope: FeedScope;
  stage?: Stage;
}

interface Props {
  neighborhood: string;
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
  onWrite: () => void;
}

export function FeedFilters({ neighborhood, filter, onChange, onWrite }: Props) {
  const t = useCommunityText().feed;
  const common = useCommonText();
  const [choosing, setChoosing] = useState(false);
  const places = { neighborhood, all: t.everywhere };

  function chooseScope(scope: FeedScope) {
    setChoosing(false);
    onChange({ ...filter, scope });
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Touchable
          label={`${t.scope} ${places[filter.scope]}`}
          onPress={() => setChoosing(true)}
          style={styles.place}
        >
          <Text variant="heading">{places[filter.scope]}</Text>
          <Icon name="chevron-down" size={18} color="text" />
        </Touchable>
        <Button small icon="create-outline" label={t.write} onPress={onWrite} />
      </Row>
      <ChipRow scroll label={t.stages}>
        {[undefined, ...stages].map((stage) => (
          <Chip
            key={stage ?? 'all'}
            label={stage ? common.stages[stage] : common.all}
            selected={stage === filter.stage}
            onPress={() => onChange({ ...filter, stage })}
          />
        ))}
      </ChipRow>
      <Sheet open={choosing} title={t.scope} onClose={() => setChoosing(false)}>
        <RadioRows
          label={t.scope}
          options={feedScopes.map((value) => ({ value, label: places[value] }))}
          value={filter.scope}
          onChange={chooseScope}
        />
      </Sheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  place: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
  },
});
