import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useRateTable } from '../../contexts/ServicesContext';
import { formatCents } from '../../lib/money';
import { isTaxInvoiceRequired, TAX_INVOICE_THRESHOLD_CENTS } from '../../lib/tax/tax-invoice';
import { Hint } from '../ui/Hint';

const MESSAGE = `Keep the tax invoice. You need one to claim GST on a purchase over ${formatCents(TAX_INVOICE_THRESHOLD_CENTS)}.`;

export function TaxInvoiceHint({ transaction }) {
  const rateTable = useRateTable();
  return isTaxInvoiceRequired(transaction, rateTable) ? (
    <Hint icon={ReceiptText}>{MESSAGE}</Hint>
  ) : null;
}
