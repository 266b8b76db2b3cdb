import type { ComponentProps, KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable } from 'react-native';
import { ignoringRepeats } from '@/lib/repeat-taps';
import { classes } from '@/lib/theme';

export type TouchableProps = ComponentProps<typeof Pressable> & {
  onKeyDown?: (event: KeyboardEvent) => void;
};

/** The base of every control: big enough for a thumb, and shows that it is pressed. */
export function Touchable({
  role = 'button',
  className,
  onPress,
  onKeyDown,
  ...props
}: TouchableProps): ReactElement {
  // react-native-web answers the space bar only for buttons.
  const pressOnSpace = (event: KeyboardEvent): void => {
    onKeyDown?.(event);
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    (event.currentTarget as HTMLElement).click();
  };

  return (
    <Pressable
      role={role}
      onPress={ignoringRepeats(onPress)}
      className={classes('min-h-12 min-w-12 active:opacity-70', props.disabled && 'opacity-50', className)}
      {...(Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
