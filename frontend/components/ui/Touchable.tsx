import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useAction, type Action } from '@/libs/hooks/useAction';

interface Props extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-selected' | 'testID'> {
  /** What a screen reader says. Leave it out when the text inside says enough. */
  label?: string;
  onPress: Action | undefined;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((running: boolean) => ReactNode);
}

/** Under everything that can be pressed: it shows the press, and ignores more while its action runs. */
export function Touchable({ label, role = 'button', onPress, disabled, style, children, ...rest }: Props) {
  const [run, running] = useAction(onPress);
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      aria-busy={running}
      disabled={disabled}
      onPress={run}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    >
      {typeof children === 'function' ? children(running) : children}
    </Pressable>
  );
}
