import type { Exercise } from '../../../api/generated';
import { selectByKey } from '../../../components/figures/drawFigure';

export interface CoverSubject {
  title: string;
  exercises: Pick<Exercise, 'sets' | 'demonstration'>[];
}

/**
 * One of the drawn exercises with the most sets, which excludes the warm-up. `title` selects among them, so
 * that workouts with the same exercises differ.
 */
export function selectCoverDemonstration({ title, exercises }: CoverSubject): string | null {
  const drawnExercises = exercises.filter(({ demonstration }) => demonstration);
  const maxSets = Math.max(...drawnExercises.map(({ sets }) => sets));
  const [first, ...others] = drawnExercises.filter(({ sets }) => sets === maxSets);
  return first ? selectByKey([first, ...others], title).demonstration : null;
}
