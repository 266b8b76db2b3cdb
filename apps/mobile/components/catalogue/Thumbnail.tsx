import type { Exercise } from '@veteran-fitness/core/schemas/catalogue';
import { Image } from 'expo-image';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { mediaUrl } from '@/lib/api/client';

export function Thumbnail({
  exercise,
  size = 72,
}: {
  exercise: Exercise | undefined;
  size?: number;
}): ReactElement {
  const key = exercise?.thumbnail_key;
  const [failedKey, setFailedKey] = useState<string>();
  const square = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-md bg-fill"
      style={square}
    >
      {key && key !== failedKey ? (
        <Image
          source={mediaUrl(key)}
          recyclingKey={key}
          accessibilityLabel=""
          style={square}
          onError={() => setFailedKey(key)}
        />
      ) : (
        <Icon shape={PersonStanding} tone="muted" size={size / 2} />
      )}
    </View>
  );
}
