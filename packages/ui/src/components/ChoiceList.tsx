import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Column } from './Layout';
import { OutlinedRow } from './OutlinedRow';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface ChoiceListProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

export function ChoiceList<Value extends string | number>({
  label,
  choices,
  selectedValue,
  onSelect,
}: ChoiceListProps<Value>): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isSelected = choice.value === selectedValue;
        return (
          <OutlinedRow
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            tone={isSelected ? 'action' : undefined}
            onPress={() => onSelect(choice.value)}
          >
            <Column gap="none" isFlexible>
              <Text face={isSelected || choice.detail ? 'bold' : 'regular'}>{choice.label}</Text>
              {choice.detail ? (
                <Text variant="small" color="neutral">
                  {choice.detail}
                </Text>
              ) : null}
            </Column>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'action' : 'neutral'}
            />
          </OutlinedRow>
        );
      })}
    </Column>
  );
}
