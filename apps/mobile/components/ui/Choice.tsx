import * as RadioGroup from '@rn-primitives/radio-group';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classes } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line in a row, or a quieter suffix in a chip. */
  hint?: string;
  icon?: LucideIcon;
}

/** Rows are roomy, for a screen of their own; chips are compact, for a sheet. */
export type ChoiceLayout = 'rows' | 'chips';

const GROUP_CLASSES: Record<ChoiceLayout, string> = { rows: 'gap-2', chips: 'flex-row flex-wrap gap-2' };

interface ChoiceProps extends TouchableProps {
  option: Option<unknown>;
  chosen: boolean;
}

function ChoiceRow({ option, chosen, ...props }: ChoiceProps): ReactElement {
  return (
    <Touchable
      {...props}
      className={classes(
        'min-h-14 flex-row items-center gap-3 rounded-lg border px-4 py-2.5',
        chosen ? 'border-accent bg-tint' : 'border-line bg-card',
      )}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        {option.icon && <Icon shape={option.icon} tone={chosen ? 'accent' : 'muted'} />}
        <View className="shrink grow basis-[7rem]">
          <Text variant="strong">{option.label}</Text>
          {option.hint && (
            <Text variant="detail" tone="muted">
              {option.hint}
            </Text>
          )}
        </View>
      </View>
      <View
        className={classes(
          'h-7 w-7 items-center justify-center border-2',
          props.role === 'radio' ? 'rounded-full' : 'rounded-sm',
          chosen ? 'border-accent bg-accent' : 'border-edge',
        )}
      >
        {chosen && <Icon shape={Check} tone="on-accent" size={18} />}
      </View>
    </Touchable>
  );
}

function ChoiceChip({ option, chosen, ...props }: ChoiceProps): ReactElement {
  return (
    <Touchable
      {...props}
      className={classes(
        'max-w-full flex-row items-center gap-1.5 rounded-xl border px-4 py-1',
        chosen ? 'border-accent bg-accent' : 'border-edge',
      )}
    >
      {chosen && <Icon shape={Check} tone="on-accent" size={18} />}
      <Text variant="label" tone={chosen ? 'on-accent' : 'ink'}>
        {option.label}
        {option.hint && (
          <Text variant="detail" tone={chosen ? 'on-accent' : 'muted'}>
            {` ${option.hint}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

const CHOICES = { rows: ChoiceRow, chips: ChoiceChip };

interface GroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  layout?: ChoiceLayout;
}

interface ChooseOneProps<Value> extends GroupProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChooseOne<Value extends string | number>({
  label,
  options,
  layout = 'rows',
  value,
  onChange,
}: ChooseOneProps<Value>): ReactElement {
  const Choice = CHOICES[layout];
  return (
    <RadioGroup.Root
      aria-label={label}
      className={GROUP_CLASSES[layout]}
      value={String(value ?? '')}
      onValueChange={(picked) => {
        const option = options.find((each) => String(each.value) === picked);
        if (option) onChange(option.value);
      }}
    >
      {options.map((option) => (
        <RadioGroup.Item key={option.value} value={String(option.value)} asChild>
          <Choice option={option} chosen={option.value === value} />
        </RadioGroup.Item>
      ))}
    </RadioGroup.Root>
  );
}

interface ChooseManyProps<Value> extends GroupProps<Value> {
  values: readonly Value[];
  onChange: (values: Value[], toggled: Value) => void;
}

export function ChooseMany<Value extends string>({
  label,
  options,
  layout = 'rows',
  values,
  onChange,
}: ChooseManyProps<Value>): ReactElement {
  const Choice = CHOICES[layout];
  return (
    <View role="group" aria-label={label} className={GROUP_CLASSES[layout]}>
      {options.map((option) => {
        const chosen = values.includes(option.value);
        const others = values.filter((each) => each !== option.value);
        return (
          <Choice
            key={option.value}
            role="checkbox"
            aria-checked={chosen}
            option={option}
            chosen={chosen}
            onPress={() => onChange(chosen ? others : [...others, option.value], option.value)}
          />
        );
      })}
    </View>
  );
}
