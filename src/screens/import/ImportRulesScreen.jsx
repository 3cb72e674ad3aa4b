import ListChecks from 'lucide-react-native/icons/list-checks';
import { ImportRuleList } from '../../components/import/ImportRuleList';
import { EmptyState } from '../../components/ui/EmptyState';
import { FailureState } from '../../components/ui/FailureState';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { useBusiness } from '../../contexts/RecordsContext';
import { useImportRules } from '../../contexts/use-import-rules';

function ImportRulesBody({ businessId }) {
  const { rules, hasFailed, retryLoad } = useImportRules(businessId);
  if (hasFailed) {
    return (
      <FailureState
        title="Couldn’t read your rules"
        message="Your records haven’t been changed."
        onRetry={retryLoad}
      />
    );
  }
  if (!rules) {
    return <SkeletonRows />;
  }
  if (rules.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon={ListChecks}
          title="No rules yet"
          message="Import a bank statement and choose a category for each payee. Your choices are kept here, so the next statement arrives sorted."
        />
      </ScrollBody>
    );
  }
  return <ImportRuleList rules={rules} />;
}

export function ImportRulesScreen({ route }) {
  const business = useBusiness(route.params.businessId);
  return (
    <Screen title="Import rules" subtitle={business.name}>
      <ImportRulesBody businessId={business.id} />
    </Screen>
  );
}
