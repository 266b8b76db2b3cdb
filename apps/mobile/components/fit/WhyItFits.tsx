import { countOf } from '@veteran-fitness/core/contract';
import type { Fit } from '@veteran-fitness/core/ranking';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Heading, Text } from '@/components/ui/Text';
import { FitMeter } from './FitMeter';

export function WhyItFits({ fit, outOf }: { fit: Fit; outOf: number }): ReactElement {
  return (
    <Card>
      <View className="gap-1">
        <Heading variant="subheading">
          {fit.score > 0 ? 'Why this fits you' : "Why this doesn't fit you"}
        </Heading>
        <FitMeter score={fit.score} outOf={outOf} />
      </View>
      <View role="list" className="gap-3">
        {fit.reasons.map(({ kind, met, sentence, points }) => (
          <View key={kind} role="listitem" accessible className="flex-row gap-2">
            <Icon shape={met ? CircleCheck : CircleMinus} tone={met ? 'success' : 'warning'} size={22} />
            <Text variant="detail" className="flex-1">
              {sentence}
              {points > 0 && (
                <Text
                  variant="label"
                  tone="accent"
                >{` +${countOf(points, 'point').replace(' ', '\u00A0')}`}</Text>
              )}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
