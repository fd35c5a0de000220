import type { ComponentProps } from 'react';

import type { ContentItem, Media } from '../../../api/generated';
import { CoverArt, MindfulnessArt, THUMBNAIL_MAX_HEIGHT, WorkoutArt } from '../../../components';
import { selectByKey } from '../../../components/figures/drawFigure';
import { useSignedMedia, type MediaReference } from '../../../hooks/media/useSignedMedia';
import { figureBackdrops } from '../../../theme';
import { selectCoverDemonstration, type CoverSubject } from './coverDemonstration';

type CoverArtProps = ComponentProps<typeof CoverArt>;
type CoverItem = CoverSubject & Pick<ContentItem, 'type' | 'workoutStyle' | 'coverId'>;

interface ContentCoverProps extends Pick<CoverArtProps, 'height' | 'children' | 'style'> {
  item: CoverItem & { cover?: Media | null };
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

/** The uploaded cover of `item` over its drawn art. `children` must keep to the left half. */
export function ContentCover({ item, ...frameProps }: ContentCoverProps) {
  const artProps: CoverArtProps = {
    ...frameProps,
    type: item.workoutStyle === 'pilates' ? item.workoutStyle : item.type,
    art: renderArt(item, Boolean(frameProps.children)),
  };
  const cover = item.cover ?? item.coverId;
  return cover ? <UploadedCover cover={cover} {...artProps} /> : <CoverArt {...artProps} />;
}

function UploadedCover({ cover, ...artProps }: CoverArtProps & { cover: MediaReference }) {
  const { uri } = useSignedMedia(cover, artProps.height <= THUMBNAIL_MAX_HEIGHT ? 'thumbnail' : 'full');
  return <CoverArt {...artProps} imageUrl={uri} />;
}
