import { useState } from 'react';

import type { LibraryItem, MessageAttachment, Recipe } from '../../../api/generated';
import {
  Button,
  EmptyState,
  QueryView,
  RowGroup,
  SearchField,
  Sheet,
  SkeletonRows,
} from '../../../components';
import { useRecipes } from '../../../hooks/nutrition/useRecipes';
import { useContentItems } from '../../../hooks/training/useContentItems';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { AttachmentRow } from './AttachmentRow';

type AttachmentKind = MessageAttachment['kind'];
type SelectHandler = (attachment: MessageAttachment) => void;

interface AttachmentPickerProps {
  /** Null closes the sheet. */
  kind: AttachmentKind | null;
  onSelect: SelectHandler;
  onClose: () => void;
}

export function AttachmentPicker({ kind, onSelect, onClose }: AttachmentPickerProps) {
  return (
    <Sheet
      isVisible={kind !== null}
      onClose={onClose}
      title={kind === 'recipe' ? 'Attach a recipe' : 'Attach a workout'}
    >
      {kind && <AttachmentSearch kind={kind} onSelect={onSelect} />}
    </Sheet>
  );
}

function AttachmentSearch({ kind, onSelect }: { kind: AttachmentKind; onSelect: SelectHandler }) {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const Results = kind === 'recipe' ? RecipeResults : ContentResults;
  return (
    <>
      <SearchField
        label={kind === 'recipe' ? 'Search recipes' : 'Search the Library'}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Results search={search} onSelect={onSelect} />
    </>
  );
}

function toRecipeAttachment({ id, title, pictureId = null, prepMinutes }: Recipe): MessageAttachment {
  return { kind: 'recipe', id, title, pictureId, prepMinutes };
}

function toContentAttachment(item: LibraryItem): MessageAttachment {
  const { id, title, type, workoutStyle, durationMin, coverId } = item;
  const exercises = item.exercises.map(({ sets, demonstration }) => ({ sets, demonstration }));
  return { kind: 'content', id, title, type, workoutStyle, durationMin, coverId, exercises };
}

interface ResultsProps {
  search: string;
  onSelect: SelectHandler;
}

function RecipeResults({ search, onSelect }: ResultsProps) {
  const query = useRecipes({ search });
  return <ResultList query={{ ...query, data: query.data?.map(toRecipeAttachment) }} onSelect={onSelect} />;
}

function ContentResults({ search, onSelect }: ResultsProps) {
  const query = useContentItems({ search });
  return <ResultList query={{ ...query, data: query.data?.map(toContentAttachment) }} onSelect={onSelect} />;
}

interface ResultListProps {
  query: Omit<ReturnType<typeof useRecipes | typeof useContentItems>, 'data'> & {
    data: MessageAttachment[] | undefined;
  };
  onSelect: SelectHandler;
}

function ResultList({ query, onSelect }: ResultListProps) {
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={6} />}>
      {(attachments) =>
        attachments.length === 0 ? (
          <EmptyState icon="search" tone="muted" title="Nothing found" message="Try another word." />
        ) : (
          <>
            <RowGroup variant="plain">
              {attachments.map((attachment) => (
                <AttachmentRow
                  key={attachment.id}
                  attachment={attachment}
                  trailing={null}
                  onPress={() => onSelect(attachment)}
                />
              ))}
            </RowGroup>
            {query.hasNextPage && (
              <Button
                variant="text"
                label="Show more"
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
