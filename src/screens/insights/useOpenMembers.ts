import { useNavigation } from '@react-navigation/native';

import type { MemberGroup } from '../../hooks/insights/useInsights';
import { MEMBER_FIGURES, type MemberFigure } from './memberFigures';

export function useOpenMembers() {
  const navigation = useNavigation();
  const openMembers = (query: MemberGroup, title: string, description: string) =>
    navigation.navigate('InsightMembers', { query, title, description });
  const openFigure = (group: MemberFigure) =>
    openMembers({ group }, MEMBER_FIGURES[group].title, MEMBER_FIGURES[group].method);
  return { openMembers, openFigure };
}
