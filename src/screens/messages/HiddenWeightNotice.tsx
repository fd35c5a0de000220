import { Banner } from '../../components';

/** For staff, wherever they write to a member whose `isWeightHidden` is true, or read the member's weight. */
export function HiddenWeightNotice() {
  return <Banner tone="violet" icon="eye-off" message="She hides her weight. Please don't mention it." />;
}
