import { View } from 'react-native';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useFormBody } from './FormBody';

/**
 * Earlier entries that one tap copies into the form. Each of `suggestions` is
 * `{ key, title, subtitle, leading, onPress }`. It renders nothing when empty or read-only.
 */
export function SuggestionList({ suggestions }) {
  const { isReadOnly } = useFormBody();
  if (isReadOnly || suggestions.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label="Suggestions">
      <RowCard>
        {suggestions.map(({ key, ...rowProps }) => (
          <ListRow
            key={key}
            aria-label={`Use ${rowProps.title}`}
            accessibilityHint={rowProps.subtitle}
            titleColor="primary"
            titleLineLimit={1}
            {...rowProps}
          />
        ))}
      </RowCard>
    </View>
  );
}
