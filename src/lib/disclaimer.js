export const DISCLAIMER_TITLE = 'This is not tax advice';

export const DISCLAIMER_TEXT =
  'Tallyroo is a calculator. It doesn’t lodge your BAS. Check your figures with the ATO or a registered agent.';
