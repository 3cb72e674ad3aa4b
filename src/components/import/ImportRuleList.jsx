import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeRule, listRuleSections } from '../../lib/import/rules/rule-sections';
import { spacing } from '../../theme/tokens';
import { CategoryTile } from '../categories/CategoryTile';
import { CardList } from '../ui/CardList';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';

function RuleRow({ rule }) {
  const navigation = useNavigation();
  const subtitle = describeRule(rule);
  return (
    <ListRow
      aria-label={`${rule.payeeName}, ${subtitle}`}
      leading={<CategoryTile categoryId={rule.categoryId} />}
      title={rule.payeeName}
      subtitle={subtitle}
      hasChevron
      onPress={() =>
        navigation.navigate('ImportRuleForm', { businessId: rule.businessId, ruleId: rule.id })
      }
    />
  );
}

function renderRow(rule) {
  return <RuleRow rule={rule} />;
}

export function ImportRuleList({ rules }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(() => listRuleSections(rules, deferredQuery), [rules, deferredQuery]);
  return (
    <>
      <SearchField
        label="Search rules"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <CardList
        sections={sections}
        renderRow={renderRow}
        isSearchable
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No matching rules"
            message="Try part of a payee’s name, or a category."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
