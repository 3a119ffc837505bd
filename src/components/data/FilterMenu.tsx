import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Dialog } from '../layout/Dialog';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface FilterMenuProps<Value> {
  title: string;
  options: FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A chip that shows the chosen option and opens a dialog with the others. */
export function FilterMenu<Value>({ title, options, value, onChange }: FilterMenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectOption(option: FilterOption<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Target aria-label={`${title}: ${selectedLabel}`} aria-expanded={isOpen} onPress={() => setIsOpen(true)}>
        <Pill>
          <AppText variant="captionMedium">{selectedLabel}</AppText>
          <Icon name="chevron-down" size={16} />
        </Pill>
      </Target>
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <Column gap="tiny" role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <ListRow
                key={option.label}
                role="radio"
                title={option.label}
                subtitle={option.description}
                icon={option.icon}
                isChecked={option.value === value}
                onPress={() => selectOption(option)}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}

const Target = styled(Touchable)`
  min-height: ${({ theme }) => theme.sizes.control}px;
  padding: 2px 0;
  justify-content: center;
`;

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 2px;
  padding: 8px 8px 8px 12px;
  border-radius: ${({ theme }) => theme.radii.chip}px;
  background-color: ${({ theme }) => theme.colors.inset};
`;
