import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '@/libs/hooks/useAction';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  large?: boolean;
  action?: { label: string; spoken?: string; onPress: Action };
  children?: ReactNode;
}

/** A heading, with a link at its right, over what it names. */
export function Section({ title, large, action, children }: Props) {
  return (
    <Stack gap="sm">
      <Row justify="space-between" wrap>
        <Text role="heading" variant={large ? 'heading' : 'subheading'}>
          {title}
        </Text>
        {action && (
          <Stack style={styles.action}>
            <Button variant="link" {...action} />
          </Stack>
        )}
      </Row>
      {children}
    </Stack>
  );
}

// The link keeps its full target without making the heading taller.
const styles = StyleSheet.create({ action: { marginVertical: -10, maxWidth: '100%' } });
