import { useState } from 'react';
import { listRecentCategoryIds } from '../../lib/transactions/category-sections';
import { Field } from '../forms/Field';
import { PickerButton } from '../forms/PickerButton';
import { CategorySheet } from './CategorySheet';

/** Shows `category`, and calls `onChange` with another. Both may be null unless `isRequired`. */
export function CategoryField({
  category,
  kind,
  recentTransactions = [],
  isRequired = false,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectCategory(selectedCategory) {
    setIsOpen(false);
    if (selectedCategory !== category) {
      onChange(selectedCategory);
    }
  }

  return (
    <Field label="Category">
      <PickerButton
        label="Category"
        valueText={category?.shortName}
        placeholder="None"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CategorySheet
          direction={kind === 'sale' ? 'income' : 'expense'}
          recentCategoryIds={listRecentCategoryIds(recentTransactions, kind)}
          selectedId={category?.id}
          onSelect={selectCategory}
          onClear={category && !isRequired ? () => selectCategory(null) : undefined}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
