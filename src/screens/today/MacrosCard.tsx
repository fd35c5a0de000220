import { memo, useState } from 'react';

import type { DaySummary } from '../../api/generated';
import { Card, CardHeader } from '../../components';
import { LogFoodSheet } from '../nutrition/foodLog/LogFoodSheet';
import { MacroRings } from '../nutrition/foodLog/MacroRings';

export const MacrosCard = memo(function MacrosCard({
  date,
  foodLogs,
  target,
}: Pick<DaySummary, 'date' | 'foodLogs' | 'target'>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Card>
      <CardHeader
        title="Macros"
        action={{ label: 'Log food', icon: 'add', onPress: () => setIsSheetVisible(true) }}
      />
      <MacroRings foodLogs={foodLogs} target={target} />
      <LogFoodSheet date={date} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  );
});
