import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Color } from '@/styles/theme';

interface Props {
  icon: IconName;
  color?: Color;
  label: string;
  /** For what could harm a child if it were missed. */
  urgent?: boolean;
  /** A button at the end of the row. */
  trailing?: ReactNode;
  children: string;
}

/** One labelled piece of information. */
export function Fact({ icon, color, label, urgent, trailing, children }: Props) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} color={urgent ? 'error' : color} />
      <Stack accessible gap="none" grow>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <Text selectable variant={urgent ? 'subheading' : 'body'} color={urgent ? 'error' : 'text'}>
          {children}
        </Text>
      </Stack>
      {trailing}
    </Row>
  );
}
