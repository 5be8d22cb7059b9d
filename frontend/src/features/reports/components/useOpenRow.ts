import type { ReportRow, ReportType } from '@tankside/domain/reports';

import { useLabNavigation } from '@/navigation/routes';

/** Returns a function that opens a row's record. Fish without a tank open their stock. */
export function useOpenRow(type: ReportType): (row: ReportRow) => void {
  const navigation = useLabNavigation();
  return ({ stock, tanks: [reportTank] }) => {
    if (type === 'strain') navigation.navigate('StrainDetail', { strainId: stock.strainId });
    else if (type === 'tank' && reportTank)
      navigation.navigate('TankDetail', { tankId: reportTank.tank.id });
    else navigation.navigate('StockDetail', { stockId: stock.id });
  };
}
