import { useQuery } from '@tanstack/react-query';

import { findProductOptions } from '../../api/generated/@tanstack/react-query.gen';

/** Looks up the imported product that has `barcode`. Idle while that is null. */
export function useProduct(barcode: string | null) {
  return useQuery({ ...findProductOptions({ path: { barcode: barcode ?? '' } }), enabled: barcode !== null });
}
