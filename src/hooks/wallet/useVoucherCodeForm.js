import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { voucherCodeFormSchema } from '../../utils/wallet/vouchers';

/** The state of a `VoucherCodeForm`. Call it outside the sheet, so that dismissal keeps the code. */
export function useVoucherCodeForm() {
  return useForm({ resolver: zodResolver(voucherCodeFormSchema), defaultValues: { code: '' } });
}
