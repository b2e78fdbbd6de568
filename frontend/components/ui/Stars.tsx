import { StyleSheet } from 'react-native';
import { useCommonText } from '@/libs/i18n/common';
import { sizes } from '@/styles/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const STARS = [1, 2, 3, 4, 5];

export function Stars({ rating, size = 14 }: { rating: number; size?: number }) {
  const t = useCommonText();
  return (
    <Row accessible role="img" aria-label={t.rating(String(rating))} gap="none">
      {STARS.map((star) => (
        <Icon
          key={star}
          name={star <= Math.round(rating) ? 'star' : 'star-outline'}
          size={size}
          color="star"
        />
      ))}
    </Row>
  );
}

export function StarInput({
  label,
  value = 0,
  onChange,
}: {
  label: string;
  value?: number;
  onChange: (rating: number) => void;
}) {
  const t = useCommonText();
  return (
    <Row role="radiogroup" aria-label={label} gap="xs">
      {STARS.map((star) => (
        <Touchable
          key={star}
          role="radio"
          label={t.stars(star)}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          style={styles.star}
        >
          <Icon name={star <= value ? 'star' : 'star-outline'} size={32} color="star" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
