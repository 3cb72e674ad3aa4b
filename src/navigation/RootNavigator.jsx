import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { STACK_OPTIONS } from '../components/app/stack-options';
import { useRecordState } from '../contexts/RecordsContext';
import { BusinessDetailScreen } from '../screens/businesses/BusinessDetailScreen';
import { BusinessFormScreen } from '../screens/businesses/BusinessFormScreen';
import { CompareScreen } from '../screens/businesses/CompareScreen';
import { FuelEntryFormScreen } from '../screens/fuel/FuelEntryFormScreen';
import { ImportReviewScreen } from '../screens/import/ImportReviewScreen';
import { ImportRuleFormScreen } from '../screens/import/ImportRuleFormScreen';
import { ImportRulesScreen } from '../screens/import/ImportRulesScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InstalmentFormScreen } from '../screens/instalments/InstalmentFormScreen';
import { ManualEntryFormScreen } from '../screens/manual-entries/ManualEntryFormScreen';
import { DisclaimerScreen } from '../screens/onboarding/DisclaimerScreen';
import { PeriodFormScreen } from '../screens/periods/PeriodFormScreen';
import { WorkspaceScreen } from '../screens/periods/WorkspaceScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { HelpScreen } from '../screens/settings/HelpScreen';
import { RatesScreen } from '../screens/settings/RatesScreen';
import { RestoreScreen } from '../screens/settings/RestoreScreen';
import { AtoFormScreen } from '../screens/summary/AtoFormScreen';
import { ChecksScreen } from '../screens/summary/ChecksScreen';
import { FindingLinesScreen } from '../screens/summary/FindingLinesScreen';
import { LabelWorkingScreen } from '../screens/summary/LabelWorkingScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TransactionFormScreen } from '../screens/transactions/TransactionFormScreen';
import { PayRunFormScreen } from '../screens/wages/PayRunFormScreen';
import { RepeatPayScreen } from '../screens/wages/RepeatPayScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up but are not native modals, which on iOS would cover sheets, dialogs and toasts.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 };

function createNavigationTheme({ dark: isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isDisclaimerAccepted = useRecordState(state => state.settings.disclaimerAccepted);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="BusinessDetail" component={BusinessDetailScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Workspace" component={WorkspaceScreen} />
            <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
            <Stack.Screen name="ImportRules" component={ImportRulesScreen} />
            <Stack.Screen name="Summary" component={SummaryScreen} />
            <Stack.Screen name="LabelWorking" component={LabelWorkingScreen} />
            <Stack.Screen name="Checks" component={ChecksScreen} />
            <Stack.Screen name="FindingLines" component={FindingLinesScreen} />
            <Stack.Screen name="AtoForm" component={AtoFormScreen} />
            <Stack.Screen name="Rates" component={RatesScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Group screenOptions={FORM_OPTIONS}>
              <Stack.Screen name="BusinessForm" component={BusinessFormScreen} />
              <Stack.Screen name="PeriodForm" component={PeriodFormScreen} />
              <Stack.Screen name="TransactionForm" component={TransactionFormScreen} />
              <Stack.Screen name="PayRunForm" component={PayRunFormScreen} />
              <Stack.Screen name="RepeatPay" component={RepeatPayScreen} />
              <Stack.Screen name="InstalmentForm" component={InstalmentFormScreen} />
              <Stack.Screen name="FuelEntryForm" component={FuelEntryFormScreen} />
              <Stack.Screen name="ManualEntryForm" component={ManualEntryFormScreen} />
              <Stack.Screen name="Import" component={ImportScreen} />
              <Stack.Screen name="ImportRuleForm" component={ImportRuleFormScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
