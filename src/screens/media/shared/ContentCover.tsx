import type { ComponentProps } from 'react';

import type { ContentItem, Media } from '../../../api/generated';
import { CoverArt, MindfulnessArt, WorkoutArt } from '../../../components';
import { selectByKey } from '../../../components/figures/drawFigure';
import { useSignedMedia, type MediaReference, type MediaVariant } from '../../../hooks/media/useSignedMedia';
import { figureBackdrops } from '../../../theme';
import { selectCoverDemonstration, type CoverSubject } from './coverDemonstration';

type CoverArtProps = ComponentProps<typeof CoverArt>;
type CoverItem = CoverSubject & Pick<ContentItem, 'type' | 'workoutStyle' | 'coverId'>;

interface ContentCoverProps extends Pick<CoverArtProps, 'height' | 'children' | 'style'> {
  item: CoverItem & { cover?: Media | null };
  /** `thumbnail` is sharp up to a width of about 220. */
  variant?: MediaVariant;
}

/** Undefined for a workout without a drawn exercise. */
function renderArt(item: CoverItem, isBesideText: boolean) {
  if (item.type !== 'workout')
    return <MindfulnessArt type={item.type} variantKey={item.title} isBesideText={isBesideText} />;
  const demonstration = selectCoverDemonstration(item);
  if (!demonstration) return undefined;
  const backdrop = selectByKey(figureBackdrops, item.title);
  return <WorkoutArt demonstration={demonstration} backdrop={backdrop} isBesideText={isBesideText} />;
}

/** The `getItemType` of a list with covers. Covers of one type have the same views, which a recycled row reuses. */
export function getCoverType({ type, exercises, coverId }: CoverItem): string {
  const hasArt = type !== 'workout' || exercises.some(({ demonstration }) => demonstration);
  const artType = hasArt ? type : 'icon';
  return coverId ? `${artType}:uploaded` : artType;
}

/** The uploaded cover of `item` over its drawn art. `children` must keep to the left half. */
export function ContentCover({ item, variant = 'thumbnail', ...frameProps }: ContentCoverProps) {
  const artProps: CoverArtProps = {
    ...frameProps,
    type: item.workoutStyle === 'pilates' ? item.workoutStyle : item.type,
    art: renderArt(item, Boolean(frameProps.children)),
  };
  const cover = item.cover ?? item.coverId;
  return cover ? <UploadedCover cover={cover} variant={variant} {...artProps} /> : <CoverArt {...artProps} />;
}

interface UploadedCoverProps extends CoverArtProps {
  cover: MediaReference;
  variant: MediaVariant;
}

function UploadedCover({ cover, variant, ...artProps }: UploadedCoverProps) {
  const { uri, cacheKey } = useSignedMedia(cover, variant);
  return <CoverArt {...artProps} image={uri ? { uri, cacheKey } : undefined} />;
}
