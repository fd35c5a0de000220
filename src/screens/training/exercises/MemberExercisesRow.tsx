import { useNavigation } from '@react-navigation/native';

import type { MemberCatalog } from '../../../api/generated';
import { ListRow } from '../../../components';
import { useMemberCatalog } from '../../../hooks/training/useMemberExercises';
import { formatCount } from '../../../utils/numbers';
import { groupExercises } from './memberCatalogSections';

function summarizeCatalog(catalog: MemberCatalog) {
  const { conflicting, replaced, adjusted } = groupExercises(catalog);
  const openCount =
    conflicting.length + new Set(catalog.painReports.map(({ exerciseId }) => exerciseId)).size;
  if (openCount > 0) return { text: `${formatCount(openCount, 'exercise')} worth a look`, isWarning: true };
  const changedCount = replaced.length + adjusted.length;
  return changedCount > 0 ? { text: `${changedCount} adjusted for her`, isWarning: false } : undefined;
}

/** Opens the member's exercises for staff, and says how many conflict with the member's body or equipment. */
export function MemberExercisesRow({ memberId }: { memberId: string }) {
  const navigation = useNavigation();
  const catalog = useMemberCatalog(memberId).data;
  const summary = catalog && summarizeCatalog(catalog);
  return (
    <ListRow
      icon={summary?.isWarning ? 'alert-circle' : 'options'}
      iconTone={summary?.isWarning ? 'amber' : 'primary'}
      title="Her exercises"
      subtitle={summary?.text ?? 'Set a swap, a weight or a cue'}
      subtitleTone={summary?.isWarning ? 'amber' : 'muted'}
      onPress={() => navigation.navigate('MemberExercises', { memberId })}
    />
  );
}
