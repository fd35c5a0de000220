import type { ComponentProps } from 'react';

import type { MessageAttachment } from '../../../api/generated';
import { ListRow, RecipePicture } from '../../../components';
import { formatDuration } from '../../../utils/units';
import { ContentCover } from '../../media/shared/ContentCover';

const PICTURE_SIZE = 56;
const TYPE_LABELS = { workout: 'Workout', breathwork: 'Breathwork', meditation: 'Meditation' };

function describeAttachment(attachment: MessageAttachment): string {
  if (attachment.kind === 'content')
    return `${TYPE_LABELS[attachment.type]} · ${formatDuration(attachment.durationMin)}`;
  return attachment.prepMinutes ? `Recipe · ${formatDuration(attachment.prepMinutes)}` : 'Recipe';
}

interface AttachmentRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'control' | 'trailing'
> {
  attachment: MessageAttachment;
}

export function AttachmentRow({ attachment, ...rowProps }: AttachmentRowProps) {
  return (
    <ListRow
      title={attachment.title}
      subtitle={describeAttachment(attachment)}
      leading={
        attachment.kind === 'recipe' ? (
          <RecipePicture pictureId={attachment.pictureId} size={PICTURE_SIZE} />
        ) : (
          <ContentCover item={attachment} height={PICTURE_SIZE} />
        )
      }
      {...rowProps}
    />
  );
}
