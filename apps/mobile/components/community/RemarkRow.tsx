import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Byline, useRoomForAvatar } from './Byline';

/** A comment or a chat message. */
export function RemarkRow(props: ComponentProps<typeof Byline>): ReactElement {
  return (
    <View testID={props.type} className="px-4 py-2">
      <Byline {...props} />
      <Text selectable className={useRoomForAvatar() ? 'pl-14' : undefined}>
        {props.item.body}
      </Text>
    </View>
  );
}
