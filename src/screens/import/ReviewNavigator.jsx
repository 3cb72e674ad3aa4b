import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STACK_OPTIONS } from '../../components/app/stack-options';
import { ReviewContext } from '../../components/import/review-context';
import { AnswerFormScreen } from './AnswerFormScreen';
import { PayeeGroupScreen } from './PayeeGroupScreen';

export const ReviewStack = createNativeStackNavigator();

/** A nested stack whose screens share `review`. It opens on the first screen of `children`. */
export function ReviewNavigator({ review, children }) {
  return (
    <ReviewContext value={review}>
      <ReviewStack.Navigator screenOptions={STACK_OPTIONS}>
        {children}
        <ReviewStack.Screen name="PayeeGroup" component={PayeeGroupScreen} />
        <ReviewStack.Screen name="PayeeRow" component={PayeeGroupScreen} />
        <ReviewStack.Screen name="AnswerForm" component={AnswerFormScreen} />
      </ReviewStack.Navigator>
    </ReviewContext>
  );
}
