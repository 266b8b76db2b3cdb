import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classes } from '@/lib/theme';

interface ControlProps {
  label: string;
  icon: LucideIcon;
  main?: boolean;
  onPress: () => void;
}

function Control({ label, icon, main, onPress }: ControlProps): ReactElement {
  return (
    <Touchable
      className={classes('basis-0 items-center gap-1', main ? 'grow-[1.7]' : 'grow')}
      onPress={onPress}
    >
      <View
        className={classes(
          'h-16 items-center justify-center rounded-full',
          main ? 'w-full max-w-[200px] bg-accent' : 'w-16 border border-edge',
        )}
      >
        <Icon shape={icon} tone={main ? 'on-accent' : 'ink'} size={main ? 34 : 28} />
      </View>
      <Text variant="label" maxFontSizeMultiplier={2} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface PlayerControlsProps {
  paused: boolean;
  onQuit: () => void;
  onToggle: () => void;
  onSkip: () => void;
}

/** Never scrolls away, and no control moves when its label changes. */
export function PlayerControls({ paused, onQuit, onToggle, onSkip }: PlayerControlsProps): ReactElement {
  return (
    <View className="flex-row gap-2 border-t border-line px-2 pb-2 pt-3">
      <Control label="Quit" icon={X} onPress={onQuit} />
      <Control main label={paused ? 'Resume' : 'Pause'} icon={paused ? Play : Pause} onPress={onToggle} />
      <Control label="Skip" icon={SkipForward} onPress={onSkip} />
    </View>
  );
}
