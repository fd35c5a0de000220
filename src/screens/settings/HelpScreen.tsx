import Constants from 'expo-constants';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText, Banner, Icon, ListRow, RowGroup, Screen, SectionHeader, Stack } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { LegalLinks } from '../accounts/shared/LegalLinks';
import { SupportRow } from '../accounts/shared/SupportRow';
import { FormulaSources } from '../nutrition/targets/FormulaSources';

const MEMBER_QUESTIONS = [
  {
    question: 'Who can see my data?',
    answer:
      "Your coach, whoever covers while she's away, and the program leads. Other members see only your name and your community posts. Private photos are yours alone, and so is your cycle log unless you share it.",
  },
  {
    question: 'Can I log without a connection?',
    answer:
      "Yes. Today, your meal plan, groceries and habits work offline, and your logs sync once you're connected again.",
  },
  {
    question: "What if I'm ill or away?",
    answer:
      "Pause those days in your week. They won't break your streak or count against you, and your coach can see them.",
  },
  {
    question: 'How do I cancel?',
    answer:
      "Open Subscription in the menu and follow the link to your app store. You keep access until the end of the period you've paid for.",
  },
];

export function HelpScreen() {
  const { member } = useAccount();

  return (
    <Screen>
      <RowGroup>
        <SupportRow />
      </RowGroup>
      {member && (
        <>
          <SectionHeader title="Common questions" />
          <RowGroup>
            {MEMBER_QUESTIONS.map((entry) => (
              <QuestionRow key={entry.question} {...entry} />
            ))}
          </RowGroup>
          <Banner
            tone="blue"
            icon="medkit"
            title="Sorrel isn't medical care."
            message="In an emergency, call your local emergency number."
          />
        </>
      )}
      <FormulaSources />
      <Stack flex gap={0} justify="flex-end">
        <LegalLinks />
        <AppText
          variant="small"
          tone="muted"
          align="center"
        >{`Sorrel ${Constants.expoConfig?.version}`}</AppText>
      </Stack>
    </Screen>
  );
}

function QuestionRow({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText tone="muted" style={{ paddingBottom: spacing.lg }}>
          {answer}
        </AppText>
      )}
    </View>
  );
}
