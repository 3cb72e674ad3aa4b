/** Goes back once. A second tap during the transition would otherwise close the previous screen too. */
export function closeScreen(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
