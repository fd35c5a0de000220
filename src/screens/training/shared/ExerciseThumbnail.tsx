import { IconDisc } from '../../../components';

export function ExerciseThumbnail(_props: { demonstration: string | null }) {
  return <IconDisc name="barbell" />;
}
