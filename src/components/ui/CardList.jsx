import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import { CardSegment } from './Card';
import { SectionHeading } from './SectionHeading';

// With FlashList's default, a row added at the top stays scrolled out of view.
const NO_POSITION_ANCHORING = { disabled: true };

/** Room, in points, for the first results between a search field and the keyboard. */
const RESULTS_CLEARANCE = 150;

function renderKeyboardAwareScroller(scrollViewProps) {
  return (
    <KeyboardAwareScrollView
      {...scrollViewProps}
      bottomOffset={RESULTS_CLEARANCE}
      disableScrollOnKeyboardHide
    />
  );
}

function getItemId(item) {
  return item.id;
}

function getCellKey(cell) {
  return cell.key;
}

function getCellType(cell) {
  return cell.item === undefined ? 'heading' : (cell.section.rowType ?? 'row');
}

function flattenSections(sections, getItemKey) {
  const cells = [];
  sections.forEach(section => {
    if (section.items.length > 0) {
      cells.push({ key: `heading/${section.key}`, section });
    }
    section.items.forEach((item, index) => {
      cells.push({ key: getItemKey(item), section, item, index });
    });
  });
  return cells;
}

function CardRow({ item, rowType, renderRow, isFirst, isLast }) {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {renderRow(item, { rowType })}
    </CardSegment>
  );
}

const MemoisedCardRow = memo(CardRow);

/**
 * A virtualised list that draws each section as a heading above a card of rows.
 *
 * `sections` is a memoised array of `{ key, title, items, rowType }`. An empty section is omitted, and
 * one without `title` has no heading. `renderRow(item, { rowType })` must be memoised too, and then
 * runs only for new items. Rows of one `rowType` are recycled for other items, so they must not keep
 * state. `isSearchable` lets the rows, and a search field in `header`, scroll clear of the keyboard.
 */
export function CardList({
  sections,
  renderRow,
  getItemKey = getItemId,
  header,
  footer,
  emptyState,
  isSearchable = false,
  bottomPadding = 2 * spacing.xl,
}) {
  const cells = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);
  const renderCell = useCallback(
    ({ item: { section, item, index } }) => {
      if (item === undefined) {
        return (
          <View style={styles.heading}>
            {Boolean(section.title) && <SectionHeading>{section.title}</SectionHeading>}
          </View>
        );
      }
      return (
        <MemoisedCardRow
          item={item}
          rowType={section.rowType}
          renderRow={renderRow}
          isFirst={index === 0}
          isLast={index === section.items.length - 1}
        />
      );
    },
    [renderRow],
  );

  return (
    <FlashList
      tabIndex={0}
      data={cells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom: bottomPadding, paddingHorizontal: spacing.lg }}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      renderScrollComponent={isSearchable ? renderKeyboardAwareScroller : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.lg },
  heading: { paddingTop: spacing.md },
});
