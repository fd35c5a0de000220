import { AppText, MacroChips, Row } from '../../../components';
import { formatKcal, type Macros } from '../../../utils/macros';

/** The calories of `macros` beside their chips, for a total that changes with the input. */
export function KcalSummary({ macros }: { macros: Macros }) {
  return (
    <Row justify="space-between" wrap>
      <AppText variant="title" aria-live="polite">
        {formatKcal(macros)}
      </AppText>
      <MacroChips {...macros} />
    </Row>
  );
}
