import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../ThemeContext';
import { radii, spacing } from '../tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  children: ReactNode;
  isSelected?: boolean;
}

export function Chip({ children, isSelected, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.chip, isSelected && styles.selected]} {...props}>
      <Text variant="small" face={isSelected ? 'bold' : 'regular'} color={isSelected ? 'action' : 'text'}>
        {children}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  /** Keeps the chips on one line that scrolls sideways, instead of wrapping. */
  isScrolling?: boolean;
}

export function ChipGroup<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  isScrolling,
}: ChipGroupProps<Value>): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} isWrapping={!isScrolling}>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        >
          {getLabel(value)}
        </Chip>
      ))}
    </Row>
  );
  return isScrolling ? (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  selected: { borderColor: tones.action.border, backgroundColor: tones.action.fill },
}));
