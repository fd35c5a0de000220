import { useNavigation } from '@react-navigation/native';

import type { Results } from '../../../api/generated';
import { ListRow, RowGroup } from '../../../components';
import { useMeasurements, useResults } from '../../../hooks/training/useResults';
import { useAccount, useIsEnrolledMember } from '../../../hooks/useAccount';
import { formatSet } from '../../../utils/exerciseSets';
import { SITE_NAMES, SITES, summarizeSite } from '../../../utils/measurements';
import { formatQuantity } from '../../../utils/units';
import { ExpenditureRow } from './ExpenditureRow';

const MAX_LISTED_SITE_COUNT = 2;

/** The details behind `ResultsCard`, in the member and staff views. */
export function ResultLinks({ memberId }: { memberId: string }) {
  const isEnrolledMember = useIsEnrolledMember();
  const topGain = useResults(memberId).data?.strength?.topGain;
  return (
    <RowGroup>
      {isEnrolledMember && <ExpenditureRow />}
      {topGain && <TopGainRow memberId={memberId} topGain={topGain} />}
      <MeasurementsRow memberId={memberId} />
    </RowGroup>
  );
}

type TopGain = NonNullable<NonNullable<Results['strength']>['topGain']>;

function TopGainRow({ memberId, topGain }: { memberId: string; topGain: TopGain }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const { exerciseId, name, measure, firstSet, lastSet } = topGain;
  const [first, last] = [firstSet, lastSet].map((set) => formatSet(set, measure, units));
  return (
    <ListRow
      icon="barbell"
      title={name}
      subtitle={`${first} → ${last}`}
      accessibilityLabel={`${name}, from ${first} to ${last}`}
      onPress={
        exerciseId ? () => navigation.navigate('ExerciseHistory', { memberId, exerciseId }) : undefined
      }
    />
  );
}

function MeasurementsRow({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const { units } = useAccount();
  const { measurements } = useMeasurements(memberId);
  const latestTexts = SITES.flatMap((site) => {
    const latest = summarizeSite(measurements, site).keptEntries.at(-1);
    return latest ? `${SITE_NAMES[site]} ${formatQuantity('circumference', latest.valueCm, units)}` : [];
  });
  return (
    <ListRow
      icon="body"
      iconTone="violet"
      title="Measurements"
      subtitle={latestTexts.slice(0, MAX_LISTED_SITE_COUNT).join(' · ') || 'Waist, hips and more'}
      onPress={() => navigation.navigate('Measurements', { memberId })}
    />
  );
}
