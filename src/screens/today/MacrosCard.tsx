import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { DaySummary } from '../../api/generated';
import { Card, CardHeader } from '../../components';
import { MacroRings } from '../nutrition/foodLog/MacroRings';

export const MacrosCard = memo(function MacrosCard({
  date,
  foodLogs,
  target,
}: Pick<DaySummary, 'date' | 'foodLogs' | 'target'>) {
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader
        title="Macros"
        action={{ label: 'Log food', icon: 'add', onPress: () => navigation.navigate('AddFood', { date }) }}
      />
      <MacroRings foodLogs={foodLogs} target={target} />
    </Card>
  );
});
