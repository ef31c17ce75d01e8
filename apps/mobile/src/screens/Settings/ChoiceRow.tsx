import { ListRow, type ChoiceListProps, type IconName } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { ChoiceSheet } from '../../components/common/ChoiceSheet';

/** A setting that shows its value and opens its choices in a sheet. */
export function ChoiceRow<Value extends string | number>({
  icon,
  ...props
}: ChoiceListProps<Value> & { icon: IconName }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = props.choices.find((choice) => choice.value === props.selectedValue);
  return (
    <>
      <ListRow icon={icon} label={props.label} detail={selectedChoice?.label} onPress={() => setIsOpen(true)} />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
