import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { zHeldTermInput } from '../../../api/generated/zod.gen';
import {
  Button,
  EmptyState,
  ErrorBanner,
  FormTextField,
  IconButton,
  ListRow,
  ListScreen,
  showToast,
} from '../../../components';
import { useAddHeldTerm, useHeldTerms, useRemoveHeldTerm } from '../../../hooks/community/useModeration';
import { spacing } from '../../../theme';

const termSchema = z.object({ term: z.string().regex(/[\p{L}\p{N}]/u, 'Enter a word or phrase.') });

export function HeldTermsScreen() {
  const query = useHeldTerms();
  const addition = useAddHeldTerm();
  const removal = useRemoveHeldTerm();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(termSchema),
    defaultValues: { term: '' },
  });
  const addTerm = handleSubmit((body) => addition.mutate({ body }, { onSuccess: () => reset() }));

  function removeTerm(term: string): void {
    const onUndo = () => addition.mutate({ body: { term } });
    removal.mutate({ query: { term } }, { onSuccess: () => showToast(`Removed “${term}”`, { onUndo }) });
  }

  return (
    <ListScreen
      query={query}
      items={query.data}
      variant="rows"
      keyExtractor={(term) => term}
      renderItem={(term) => (
        <ListRow
          title={term}
          control={
            <IconButton
              icon="close"
              variant="plain"
              tone="muted"
              size={24}
              label={`Remove ${term}`}
              onPress={() => removeTerm(term)}
            />
          }
        />
      )}
      header={
        <>
          <FormTextField
            control={control}
            name="term"
            label="Word or phrase"
            hint="A member's post that contains it waits for your approval. Capitals and punctuation don't matter."
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            maxLength={zHeldTermInput.shape.term.maxLength ?? undefined}
            onSubmitEditing={addTerm}
            trailing={
              <Button
                variant="text"
                label="Add"
                isLoading={addition.isPending}
                onPress={addTerm}
                style={{ marginRight: spacing.sm }}
              />
            }
          />
          <ErrorBanner error={addition.error} />
        </>
      }
      emptyState={
        <EmptyState icon="text" title="No held terms" message="Every post appears as soon as it's written." />
      }
    />
  );
}
