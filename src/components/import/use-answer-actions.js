import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hideToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';
import { useAnswerSubmit } from './use-answer-submit';

/**
 * Returns the ways to answer for `selection`, whose rows are `group`. `categorySheetProps` is false
 * while the caller's `CategorySheet` is closed. The optional `onAnswer` is called as one is sent.
 */
export function useAnswerActions(selection, group, onAnswer) {
  const navigation = useNavigation();
  const submitAnswer = useAnswerSubmit(selection);
  const { runAction, isRunning: isSaving } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function sendAnswer(answer) {
    onAnswer?.();
    runAction(() => submitAnswer(answer));
  }

  function openAnswerForm(type) {
    hideToast();
    navigation.navigate('AnswerForm', { selection, type });
  }

  function openCategorySheet() {
    setIsSheetOpen(true);
  }

  function selectCategory(category) {
    setIsSheetOpen(false);
    sendAnswer({ type: 'category', categoryId: category.id });
  }

  const categorySheetProps = isSheetOpen && {
    title: group.payeeName,
    direction: group.direction === 'in' ? 'income' : 'expense',
    selectedId: group.categoryId,
    onSelect: selectCategory,
    onDismiss: () => setIsSheetOpen(false),
  };
  return {
    isSaving,
    sendAnswer,
    selectCategory,
    openAnswerForm,
    openCategorySheet,
    categorySheetProps,
  };
}
