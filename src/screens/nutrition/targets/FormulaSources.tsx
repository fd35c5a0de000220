import { openURL } from 'expo-linking';

import { AppText, Icon, ListRow, RowGroup, SectionHeader } from '../../../components';

/** The figures repeat those of `macroTargets.ts` and `weeklyAdjustment.ts` in the server's domain. */
const SOURCES = [
  {
    topic: 'Calories',
    usage: 'The Mifflin-St Jeor equation, scaled for your activity and goal.',
    citation: 'Mifflin et al., Am J Clin Nutr, 1990',
    doi: '10.1093/ajcn/51.2.241',
  },
  {
    topic: 'Protein',
    usage: '2 g per kg of body weight, the top of the range for active people.',
    citation: 'Jäger et al., ISSN position stand, 2017',
    doi: '10.1186/s12970-017-0177-8',
  },
  {
    topic: 'Fat and carbs',
    usage: 'Fat is 25% of calories, within the advised 20–35%. Carbs make up the rest.',
    citation: 'Institute of Medicine, 2005',
    doi: '10.17226/10490',
  },
  {
    topic: 'Weekly adjustments',
    usage: 'A change of 1 kg (2.2 lb) counts as about 7,700 kcal.',
    citation: 'Wishnofsky, Am J Clin Nutr, 1958',
    doi: '10.1093/ajcn/6.5.542',
  },
];

/** Links each formula behind a suggested target to its publication. */
export function FormulaSources() {
  return (
    <>
      <SectionHeader title="Where targets come from" />
      <RowGroup>
        {SOURCES.map(({ topic, usage, citation, doi }) => (
          <ListRow
            key={doi}
            title={topic}
            subtitle={`${usage}\nSource: ${citation}`}
            trailing={<Icon name="open-outline" size={18} tone="muted" />}
            onPress={() => openURL(`https://doi.org/${doi}`)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" tone="muted">
        These give a starting estimate, which a coach can adjust. Check with your doctor before changing how
        you eat.
      </AppText>
    </>
  );
}
