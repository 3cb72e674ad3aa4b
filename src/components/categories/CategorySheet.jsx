import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listCategorySections } from '../../lib/transactions/category-sections';
import { GST_STATUS_NAMES } from '../../lib/transactions/transaction-text';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { SectionHeading } from '../ui/SectionHeading';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Tile } from '../ui/Tile';
import { CategoryTile } from './CategoryTile';

/** The rows of each section in the first render, so that the sheet opens without drawing them all. */
const INITIAL_ROW_LIMIT = 4;

function CategoryRow({ category, isSelected, onSelect }) {
  const subtitle = `${GST_STATUS_NAMES[category.gstStatus]} · ${category.hint}`;
  return (
    <ListRow
      aria-label={isSelected ? `${category.name}, selected` : category.name}
      accessibilityHint={subtitle}
      leading={<CategoryTile categoryId={category.id} />}
      title={category.name}
      titleColor={isSelected ? 'primary' : 'text'}
      subtitle={subtitle}
      trailing={isSelected && <Icon source={Check} color="primary" />}
      onPress={() => onSelect(category)}
    />
  );
}

function CategorySheetBody({ direction, recentCategoryIds, selectedId, onSelect, onClear }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_LIMIT);
  const sectionElements = useMemo(
    () =>
      listCategorySections({ direction, recentCategoryIds, query: deferredQuery }).map(section => (
        <Fragment key={section.title}>
          <SectionHeading style={styles.heading}>{section.title}</SectionHeading>
          {section.categories.slice(0, rowLimit).map(category => (
            <CategoryRow
              key={category.id}
              category={category}
              isSelected={category.id === selectedId}
              onSelect={onSelect}
            />
          ))}
        </Fragment>
      )),
    [direction, recentCategoryIds, deferredQuery, rowLimit, selectedId, onSelect],
  );

  return (
    <SheetBody
      header={<SearchField label="Search categories" value={query} onChangeText={setQuery} />}
    >
      {onClear && query === '' && (
        <ListRow
          leading={<Tile icon={CircleSlash} tone="neutral" />}
          title="No category"
          onPress={onClear}
        />
      )}
      {sectionElements}
      {sectionElements.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No matching category"
          message="Try a broader word, such as vehicle, food or fees."
        />
      )}
    </SheetBody>
  );
}

/**
 * The searchable categories, shown while mounted. Those of `direction` ('income' or 'expense')
 * follow `recentCategoryIds`. `onSelect(category)` must close the sheet, as must the optional
 * `onClear`, which adds a "No category" row.
 */
export function CategorySheet({ title = 'Category', onDismiss, ...bodyProps }) {
  return (
    <Sheet title={title} isTall onDismiss={onDismiss}>
      <CategorySheetBody {...bodyProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
