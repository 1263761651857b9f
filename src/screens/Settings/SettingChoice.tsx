import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormField } from '../../components/TextField';

interface SettingChoiceProps<Option> {
  label: string;
  options: readonly Option[];
  selected: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function SettingChoice<Option extends string>({
  label,
  options,
  selected,
  formatOption,
  onSelect,
}: SettingChoiceProps<Option>): ReactElement {
  return (
    <FormField label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option}
            label={formatOption(option)}
            isSelected={option === selected}
            onPress={() => onSelect(option)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
