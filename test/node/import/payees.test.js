import {
  formatPayeeName,
  getPayeeKey,
  isAnonymousPayee,
} from '../../../src/lib/import/rules/payees';

test.each([
  ['NUMBATWAY FUEL STOP 0417 AUS Card xx0001 Value Date: 07/11/2026', 'numbatway fuel stop'],
  ['GALAHGRIND ESPRESSO Card xx0001 Value Date: 10/10/2026', 'galahgrind espresso'],
  ['V0001 03/10 BOLTWATTLE HARDWARE, TRADE DESK', 'boltwattle hardware'],
  ['REFUND BOLTWATTLE HARDWARE', 'boltwattle hardware'],
  ['VISA DEBIT PURCHASE CARD 1234 BUNNINGS 402000 ALEXANDRIA', 'bunnings'],
  ['DIRECT CREDIT 123456 QUOLLBROOK BUILDERS INV 1041', 'quollbrook builders'],
  ['DEPOSIT-OSKO PAYMENT 2345678 Quollbrook Builders Pty Ltd', 'quollbrook builders'],
  ['Osko Payment Received Quollbrook Builders', 'quollbrook builders'],
  ['PAYMENT FROM BILBYFIELD & CO INV-1042', 'bilbyfield & co'],
  ['Fast Transfer From JUNE SMITH', 'june smith'],
  ['ANZ INTERNET BANKING BPAY TAX OFFICE PAYMENTS {123456}', 'tax office payments'],
  ['Lyrelink Hosting - Visa Purchase - Receipt 123456', 'lyrelink hosting'],
  ['12 OCT SQ *GALAHGRIND ESPRESSO', 'galahgrind espresso'],
  ['PAYPAL *LYRELINK 4029357733', 'lyrelink'],
  ['PAYPAL AUSTRALIA 1036', 'paypal australia'],
  ['7-ELEVEN 2210 PENRITH', '7-eleven'],
  ['Workshop rent October', 'workshop rent'],
  ['DIRECT FREIGHT EXPRESS', 'direct freight express'],
  ['ANNUAL CARD FEE', 'annual card fee'],
  ['Bunnings · Decking screws', 'bunnings'],
  ['DEPOSIT 998877', 'deposit'],
  ['TRANSFER FROM XX0002 REF 5531', 'transfer from xx0002'],
  ['Transfer from xx0002 CommBank app', 'transfer from xx0002'],
  ['Transfer to xx0002 NetBank float', 'transfer to xx0002'],
  ['PAYMENT RECEIVED - THANK YOU', 'payment received thank you'],
  ['Transfer to other Bank NetBank Workshop rent', 'workshop rent'],
  ['Transfer to CBA A/c NetBank Quollbrook inv 5', 'quollbrook'],
  ['Card transaction of 12.00 AUD issued by Boltwattle', 'boltwattle'],
  ['Sent money to Quollbrook Builders', 'quollbrook builders'],
  ['PAYMENT BY AUTHORITY TO Lyrelink 123', 'lyrelink'],
  ['Fast Transfer From J SMITH to PayID Phone deck', 'j smith'],
  ['WOOLWORTHS/12 KING ST', 'woolworths'],
  ['A1 PLUMBING', 'a1 plumbing'],
  ['SERVICE NSW 4021 SYDNEY', 'service nsw'],
  ['', 'no description'],
])('the payee of "%s" is "%s"', (description, expectedKey) => {
  expect(getPayeeKey(description)).toBe(expectedKey);
});

test.each([
  ['bp northmead', 'BP Northmead'],
  ['bilbyfield & co', 'Bilbyfield & Co'],
  ['7-eleven', '7-Eleven'],
  ['ato payment', 'ATO Payment'],
])('the payee %s is displayed as %s', (payeeKey, expectedName) => {
  expect(formatPayeeName(payeeKey)).toBe(expectedName);
});

test.each(['CHEQUE 000123', 'Cash deposit', 'Transfer to other Bank NetBank'])(
  '"%s" is an anonymous payee',
  description => {
    expect(isAnonymousPayee(getPayeeKey(description))).toBe(true);
  },
);
